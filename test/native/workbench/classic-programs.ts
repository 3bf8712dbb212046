import { py } from '../support';

/** Each steers `t`, and uses only what the standard module's navigator has. */
export const CLASSIC_PROGRAMS = {
  square: 'for _ in range(4): t.forward(100); t.left(90)\nt.back(30)',
  star: 'for _ in range(7): t.fd(200); t.rt(144)',
  spiral: 'for i in range(360): t.forward(i); t.left(59)',
  koch: py`
    def koch(size, depth):
        if depth == 0: return t.forward(size)
        for angle in (60, -120, 60, 0):
            koch(size / 3, depth - 1); t.left(angle)
    for _ in range(2): koch(300, 4); t.right(120)
  `,
  tree: py`
    def tree(size):
        if size < 5: return
        t.forward(size); here, facing = t.pos(), t.heading()
        t.right(23); tree(size - 15)
        t.goto(here); t.setheading(facing + 31); tree(size - 12)
    t.left(90); tree(75)
  `,
  dragon: py`
    for i in range(1, 1000):
        t.forward(4); t.left(90 if ((i & -i) << 1) & i else -90)
  `,
  hilbert: py`
    def hilbert(level, angle):
        if level == 0: return
        t.right(angle); hilbert(level - 1, -angle); t.forward(8)
        t.left(angle); hilbert(level - 1, angle); t.forward(8)
        hilbert(level - 1, angle); t.left(angle); t.forward(8)
        hilbert(level - 1, -angle); t.right(angle)
    hilbert(4, 90)
  `,
  flower: py`
    for _ in range(5): t.circle(80, 60); t.left(120); t.circle(80, 60); t.left(171)
    t.circle(-50, 180); t.circle(30, -100); t.circle(-20, -45); t.circle(40, 500, steps=7)
  `,
  chase: py`
    for step in range(40):
        prey = (150 - 7 * step, step * step / 9)
        t.setheading(t.towards(prey)); t.forward(t.distance(prey) / 5)
    t.setx(t.ycor()); t.sety(-12)
  `,
  clock: py`
    t.degrees(60)
    for minute in range(0, 60, 5): t.home(); t.seth(minute); t.forward(100); t.circle(5, 20)
    t.radians(); t.left(1); t.backward(40); t.circle(30, 2)
  `,
};
