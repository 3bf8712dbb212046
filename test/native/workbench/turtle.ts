import type { WorkbenchMessage } from '@coilpad/contracts';
import { execFileSync } from 'node:child_process';
import { Drawing } from '../../../apps/tablet/src/features/workbench/turtle/drawing';
import { PLAIN_PYTHON, py, type TestPython } from '../support';
import { CLASSIC_PROGRAMS } from './classic-programs';
import { messagesOf, openSession } from './session';

/** The standard module imports Tk, which its navigator does not use and a build may lack. */
function withStandardTurtle(source: string) {
  const withoutTk = py`
    import sys
    from unittest.mock import MagicMock
    sys.modules["tkinter"] = MagicMock(Frame=object, Canvas=object, Tk=object)
  `;
  return JSON.parse(execFileSync(PLAIN_PYTHON, ['-c', withoutTk + source], { encoding: 'utf8' }));
}

const navigate = (makeTurtle: string) => py`
  import json, turtle
  ends = {}
  for mode in ("standard", "logo"):
      for name, program in ${JSON.stringify(CLASSIC_PROGRAMS)}.items():
          ${makeTurtle}
          exec(program, {"t": t})
          ends[f"{name} in {mode} mode"] = [*t.position(), t.heading()]
  print(json.dumps(ends))
`;

function marksOf(job: { messages: WorkbenchMessage[] }) {
  const drawing = new Drawing();
  for (const { steps } of messagesOf(job, 'drawing')) drawing.apply(steps);
  return drawing
    .picture()
    .chunks.flatMap(({ marks }) => marks)
    .map(([kind, _id, ...rest]) => [kind, ...rest].join(' '));
}

export function turtleContract(python: TestPython) {
  test('case 20: a square is drawn and the job succeeds; tkinter is explained', async () => {
    const job = await python.run(py`
      from turtle import *
      speed("fast"); color("Dark Green", (1, 0.5, 0)); width(2); begin_fill()
      for _ in range(4): forward(100); left(90)
      end_fill(); done(); exitonclick()
    `);
    expect([job.exit?.exitCode, job.stderr]).toEqual([0, '']);
    expect(marksOf(job)).toEqual([
      'polygon none 0 0,0,100,0,100,-100,0,-100,0,0 #ff8000',
      'line #006400 2 0,0,100,0',
      'line #006400 2 100,0,100,-100',
      'line #006400 2 100,-100,0,-100',
      'line #006400 2 0,-100,0,0',
    ]);
    const windows = await python.run('import tkinter');
    expect([windows.stderr, windows.system]).toEqual([expect.stringContaining('turtle'), '']);
  });

  test('ten classic programs end where the standard navigator does', async () => {
    const ours = await python.run(
      navigate('turtle.tracer(0); turtle.mode(mode); t = turtle.Turtle()'),
    );
    const standard = Object.entries<number[]>(
      withStandardTurtle(navigate('t = turtle.TNavigator(mode)')),
    );
    expect(standard).toHaveLength(20);
    expect(JSON.parse(ours.stdout)).toEqual(
      Object.fromEntries(
        standard.map(([name, end]) => [name, end.map((value) => expect.closeTo(value, 6))]),
      ),
    );
  });

  test('has the standard module’s names, but for those that serve Tk', async () => {
    const names = 'import json, turtle\nprint(json.dumps(turtle.__all__))';
    const ours = JSON.parse((await python.run(names)).stdout);
    expect([...ours, 'ScrolledCanvas', 'write_docstringdict'].sort()).toEqual(
      [...withStandardTurtle(names), 'TurtleGraphicsError'].sort(),
    );
  });

  test('each function has the parameter names of the standard one', async () => {
    const source = py`
      import inspect, json, turtle
      functions = {name: getattr(turtle, name) for name in turtle.__all__ if name.islower()}
      functions.pop("write_docstringdict", None)
      print(json.dumps({
          name: [key for key in inspect.signature(function).parameters if key != "self"]
          for name, function in functions.items()
      }))
    `;
    expect(JSON.parse((await python.run(source)).stdout)).toEqual(withStandardTurtle(source));
  });

  test('a turtle keeps its position and pen when the screen is cleared', async () => {
    const job = await python.run(py`
      import turtle
      pen = turtle.Turtle()
      pen.speed(0); pen.color("red"); pen.forward(50)
      turtle.clearscreen()
      pen.forward(10)
    `);
    expect(marksOf(job)).toEqual(['line #ff0000 1 50,0,60,0']);
  });

  test('clearing the screen erases text written since it was last cleared', async () => {
    const job = await python.run(py`
      import turtle
      pen = turtle.Turtle()
      for score in range(3):
          turtle.clearscreen(); pen.write(score)
    `);
    expect(marksOf(job)).toHaveLength(1);
  });

  test('clearing the screen replaces the default turtle', async () => {
    const source = 'from turtle import *\nspeed(0); forward(50); clearscreen(); print(pos())';
    expect((await python.run(source)).stdout).toBe('(0.00,0.00)\n');
  });

  test('a clone does not share mutable attributes with the original', async () => {
    const job = await python.run(py`
      import turtle
      original = turtle.Turtle(); original.visited = [1]
      clone = original.clone(); clone.visited.append(2)
      print(original.visited, clone.visited)
    `);
    expect(job.stdout).toBe('[1] [1, 2]\n');
  });

  test('a move along an axis leaves the other coordinate exact', async () => {
    const source = 'from turtle import *\nspeed(0); right(90); forward(100); print(pos())';
    expect((await python.run(source)).stdout).toBe('(0.00,-100.00)\n');
  });

  test.each([
    ['("Source Sans 3", 24, "bold")', 32],
    ['"Arial 12 italic"', 16],
    ['("Arial", -20)', 20],
    ['20', 10.7],
  ])('the font %s is %d pixels high', async (font, expectedSize) => {
    const job = await python.run(`import turtle\nturtle.write("a", font=${font})`);
    expect(marksOf(job)).toEqual([expect.stringContaining(`text #000000 ${expectedSize} `)]);
  });

  test('a script named turtle.py is told that it hides the module', async () => {
    const files = { 'turtle.py': 'import turtle\nturtle.forward(1)' };
    const job = await python.run(files, { entry: 'turtle.py' });
    expect(job.system).toContain('turtle.py hides the turtle module');
  });

  test('several turtles write, stamp, undo and clear, each for itself', async () => {
    const job = await python.run(py`
      import turtle
      class Ball(turtle.Turtle):
          def __init__(self):
              super().__init__("square"); self.speed = self.position = self.clear = 5
      turtle.tracer(0); turtle.colormode(255)
      ball, pen = Ball(), turtle.Turtle()
      pen.circle(50); ball.forward(10); pen.clear()
      ball.clearstamp(ball.stamp()); ball.shapesize(1, 2); ball.stamp()
      ball.clone().dot(8, (0, 0, 255)); ball.forward(5); ball.undo()
      pen.write("a\nb", font=("Arial", 12)); pen.screen.onkey(print, "Up"); turtle.listen()
      print(ball.pos(), len(turtle.turtles()), ball.shapetransform())
      pen.color("bleu")
    `);
    expect(marksOf(job)).toEqual([
      'line #000000 1 0,0,10,0',
      'polygon #000000 1 -10,10,30,10,30,-10,-10,-10 #000000',
      'line #0000ff 8 10,0,10,0',
      expect.stringContaining('text #000000 16 0,-4'),
      expect.stringContaining('text #000000 16 0,-23.2'),
    ]);
    expect(job.stdout).toBe('(10.00,0.00) 3 (1.0, 0.0, 0.0, 2.0)\n');
    expect(job.system).toBe('turtle draws pictures here, without keys, clicks or timers.\n');
    expect(job.stderr).toMatch(/\nturtle.TurtleGraphicsError: bad color string: bleu\n$/);
  });

  test('draws live, stops at once, and starts afresh in the next job', async () => {
    const session = await openSession(
      python,
      'import turtle as t\nt.speed(0); t.fd(7); input()\nwhile True: t.fd(9); t.lt(91); print(1)',
    );
    await session.job.until(() => session.job.waits.length);
    expect(marksOf(session.job)).toEqual(['line #000000 1 0,0,7,0']);
    python.runtime.sendInput(session.job.id, '\n');
    await session.job.until(() => session.job.stdout);
    expect(await session.stop()).toMatchObject({ stopped: true, exitCode: 130 });
    expect((await python.run('import turtle\nprint(turtle.pos())')).stdout).toBe('(0.00,0.00)\n');
    const shadowed = await python.run({ 'main.py': 'import turtle', 'turtle.py': 'print("own")' });
    expect(shadowed.stdout).toBe('own\n');
  });
}
