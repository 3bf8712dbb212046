import { compareLines } from './compare-lines';

const LINE_END = /\r\n?|\n/g;

export function withPlainLineEnds(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

function commonest(ends: string[]): string {
  const count = (wanted: string): number => ends.filter((end) => end === wanted).length;
  return ['\r\n', '\r'].reduce((best, end) => (count(end) > count(best) ? end : best), '\n');
}

/**
 * Gives `text`, whose lines end in LF, the line ends of `original`: a kept or rewritten line
 * keeps its own, and a new line takes the file's commonest.
 */
export function withLineEndsOf(original: string, text: string): string {
  if (!original.includes('\r')) return text;
  const oldEnds = original.match(LINE_END) ?? [];
  const usual = commonest(oldEnds);
  if (oldEnds.every((end) => end === usual)) return text.replace(/\n/g, usual);

  const lines = text.split('\n');
  const lastLine = lines.pop() ?? '';
  const ends: string[] = [];
  for (const run of compareLines(original.split(LINE_END).slice(0, -1), lines)) {
    for (let step = 0; step < run.newCount; step++) {
      ends.push((step < run.oldCount && oldEnds[run.oldStart + step]) || usual);
    }
  }
  const ended = lines.map((line, index) => {
    // A CR and then a bare LF would read back as one line end.
    const wouldJoin = line === '' && ends[index - 1] === '\r' && ends[index] === '\n';
    return line + (wouldJoin ? '\r\n' : ends[index]);
  });
  return ended.join('') + lastLine;
}
