#pragma once

#include <memory>

/**
 * Reaches the Python thread from others. Python notices a signal only if it is tripped on that
 * thread, and only a real signal ends a blocking system call, so everything goes through one.
 */
namespace coilpad::signals {

/** Makes the calling thread the Python thread. */
void claimThread();

/** Hands a signal that has a Python handler to the Python thread, whichever thread receives it. */
void adopt(int number);

/** Python thread only. Drops whatever has been sent and not yet delivered. */
void acceptInterrupts(bool accepts);

/** Runs the script's SIGINT handler, which by default raises `KeyboardInterrupt`. */
void interrupt();

/** Runs the runner's handler, which unwinds the script whatever it catches. */
void force();

/** Ends a system call that began just after a signal was tripped, and so never saw it. */
void nudge();

/** One attempt to halt the thread for good. Repeat it until it returns true. */
bool tryToPark();

/**
 * Python thread only. From now on a crash in Python, as when C recursion overflows the stack, halts
 * that thread and not the process. It is not for a process with a JVM, which uses these signals.
 */
void containCrashes();

/** Gives this thread a signal stack, if it has none, so that a stack overflow can be handled. */
class AlternateStack {
public:
  AlternateStack();
  ~AlternateStack();

private:
  std::unique_ptr<char[]> bytes_;
};

bool hasCrashed();

} // namespace coilpad::signals
