import { py } from '../support';

const CATCHES_EVERYTHING = py`
  import time
  while True:
      try:
          print("ready")
          while True:
              try:
                  time.sleep(600)
              except BaseException:
                  pass
      except BaseException:
          pass
`;

/** Scripts that print "ready" and never exit, with their exit codes after Stop. */
export const ENDLESS_SCRIPTS: [name: string, script: string, exitCode: number][] = [
  ['a busy loop', 'print("ready")\nwhile True: pass', 130],
  ['a sleep', 'import time\nprint("ready")\ntime.sleep(600)', 130],
  ['a waiting input()', 'input("ready")', 130],
  ['a loop that catches everything', CATCHES_EVERYTHING, 137],
];
