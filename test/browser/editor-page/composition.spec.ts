import { expect, test } from './fixtures';
import { ANDROID_USER_AGENT, connectIme } from './ime';

const USER_AGENTS = { contenteditable: undefined, EditContext: ANDROID_USER_AGENT };

for (const [inputPath, userAgent] of Object.entries(USER_AGENTS)) {
  test.describe(`during a composition through ${inputPath}`, () => {
    test.use({ userAgent });

    test('case 9: a reload writes nothing into the composed word', async ({ editor, page }) => {
      await editor.open('other.txt', 'Text that must not remain in the IME after the switch.');
      const doc = await editor.open('notes.txt');
      const ime = await connectIme(page);
      await ime.compose('ㅎ', '하');
      const { version } = await editor.request('text', { doc });
      const reloaded = editor.request('replace', { doc, text: 'on disk', ifVersion: version });
      expect(await editor.text()).toBe('하');

      await ime.compose('한');
      await ime.commit('한');
      expect(await reloaded).toBe(false);
      expect(await editor.text()).toBe('한');
    });

    test('an insert commits the word and follows it', async ({ editor, page }) => {
      const doc = await editor.open('notes.txt');
      const ime = await connectIme(page);
      await ime.compose('h', 'hi');
      await editor.request('insert', { doc, text: '!' });
      await ime.compose('x');
      expect(await editor.marked()).toBe('hi!x¦');
    });

    test('a key row bracket is paired, and no blur is reported', async ({ editor, page }) => {
      await editor.open('main.py');
      const ime = await connectIme(page);
      await ime.compose('l', 'le', 'len');
      await editor.send({ type: 'type', text: '(' });
      await ime.compose('x');
      expect(await editor.marked()).toBe('len(x¦)');
      expect(await editor.sent('focus')).not.toContainEqual({ type: 'focus', focused: false });
    });

    test('a tapped suggestion survives the next key', async ({ editor, page }) => {
      await editor.open('main.py');
      const ime = await connectIme(page);
      await ime.compose('p', 'pr', 'pri');
      await editor.suggestion('print').tap();
      await ime.commit('(');
      expect(await editor.marked()).toBe('print(¦)');
    });

    test('problems are updated', async ({ editor, page }) => {
      await editor.open('main.py', 'total = 1\nprint(¦)');
      const ime = await connectIme(page);
      await ime.compose('t', 'tota');
      await expect.poll(() => editor.problems()).toEqual(['2:7 Undefined name `tota`']);
      await ime.compose('total');
      await expect.poll(() => editor.problems()).toEqual([]);
      expect(await editor.marked()).toBe('total = 1\nprint(total¦)');
    });
  });
}
