#include "thread-signals.h"

#include "python-api.h"

#include <dlfcn.h>
#include <pthread.h>
#include <signal.h>
#include <sys/ucontext.h>

#include <algorithm>
#include <array>
#include <atomic>
#include <cerrno>
#include <cstring>

namespace coilpad::signals {
namespace {

/** Also the runner's `FORCE_SIGNAL`. */
constexpr int kCarrier = SIGURG;
constexpr uintptr_t kPageBytes = 4096;
/** `SIGSTKSZ` on iOS, which is larger than on Linux. */
constexpr size_t kAlternateStackBytes = 128 * 1024;

pthread_t pythonThread;
std::atomic<bool> hasThread = false;
std::atomic<bool> acceptsInterrupts = false;
std::atomic<bool> wantsInterrupt = false;
std::atomic<bool> wantsForce = false;
std::atomic<bool> isParked = false;
std::atomic<bool> isCrashed = false;
struct sigaction earlierCrashActions[NSIG];

/** Where the thread was when last signalled, and the pages of code in which it may be parked. */
std::atomic<uintptr_t> lastAddress = 0;
std::array<std::atomic<uintptr_t>, 64> parkingPages;
size_t parkingPageCount = 0;

uintptr_t interruptedAddress(void *context) {
  const auto &machine = static_cast<ucontext_t *>(context)->uc_mcontext;
#if defined(__APPLE__) && defined(__aarch64__)
  return __darwin_arm_thread_state64_get_pc(machine->__ss);
#elif defined(__APPLE__)
  return machine->__ss.__rip;
#elif defined(__aarch64__)
  return machine.pc;
#else
  return machine.gregs[REG_RIP];
#endif
}

/** Elsewhere, as in `malloc`, the thread may hold a lock that the rest of the app needs. */
bool isPythonCode(uintptr_t address) {
  Dl_info image, python;
  if (!dladdr(reinterpret_cast<void *>(address), &image)) return false;
  if (!dladdr(reinterpret_cast<void *>(PyLong_Type.tp_repr), &python)) return false;
  return image.dli_fbase == python.dli_fbase || std::strstr(image.dli_fname, ".cpython-312") ||
         std::strstr(image.dli_fname, ".app/Frameworks/");
}

[[noreturn]] void sleepForever() {
  sigset_t everything;
  sigfillset(&everything);
  while (true) sigsuspend(&everything);
}

void onCrash(int number) {
  if (PyGILState_GetThisThreadState() != nullptr) {
    isCrashed = true;
    sleepForever();
  }
  // Some other part of the app. On return it faults again, and is reported as it would have been.
  sigaction(number, &earlierCrashActions[number], nullptr);
}

void onSignal(int number, siginfo_t *, void *context) {
  const int savedErrno = errno;
  if (!pthread_equal(pthread_self(), pythonThread)) {
    pthread_kill(pythonThread, number);
  } else if (number != kCarrier) {
    PyErr_SetInterruptEx(number);
  } else {
    lastAddress = interruptedAddress(context);
    if (std::count(parkingPages.begin(), parkingPages.end(), lastAddress / kPageBytes) > 0) {
      isParked = true;
      sleepForever();
    }
    if (wantsInterrupt.exchange(false) && acceptsInterrupts) PyErr_SetInterruptEx(SIGINT);
    if (wantsForce.exchange(false)) PyErr_SetInterruptEx(kCarrier);
  }
  errno = savedErrno;
}

} // namespace

void claimThread() {
  pythonThread = pthread_self();
  adopt(kCarrier);
  sigset_t carrier;
  sigemptyset(&carrier);
  sigaddset(&carrier, kCarrier);
  pthread_sigmask(SIG_UNBLOCK, &carrier, nullptr);
  hasThread = true;
}

void adopt(int number) {
  struct sigaction action = {};
  action.sa_sigaction = onSignal;
  action.sa_flags = SA_SIGINFO;
  sigemptyset(&action.sa_mask);
  sigaction(number, &action, nullptr);
}

void acceptInterrupts(bool accepts) {
  wantsInterrupt = false;
  wantsForce = false;
  acceptsInterrupts = accepts;
}

void interrupt() {
  wantsInterrupt = true;
  nudge();
}

void force() {
  wantsForce = true;
  nudge();
}

void nudge() {
  if (hasThread) pthread_kill(pythonThread, kCarrier);
}

bool tryToPark() {
  if (isParked) return true;
  // `dladdr` is not safe in a handler, so places are judged here, for the next time it is there.
  const uintptr_t address = lastAddress.exchange(0);
  if (address != 0 && isPythonCode(address)) {
    parkingPages[parkingPageCount++ % parkingPages.size()] = address / kPageBytes;
  }
  nudge();
  return false;
}

AlternateStack::AlternateStack() {
  stack_t stack = {};
  if (sigaltstack(nullptr, &stack) != 0 || !(stack.ss_flags & SS_DISABLE)) return;
  bytes_.reset(new char[kAlternateStackBytes]);
  stack.ss_sp = bytes_.get();
  stack.ss_size = kAlternateStackBytes;
  stack.ss_flags = 0;
  sigaltstack(&stack, nullptr);
}

AlternateStack::~AlternateStack() {
  if (!bytes_) return;
  stack_t disabled = {};
  disabled.ss_size = kAlternateStackBytes; // iOS validates `ss_size` even with `SS_DISABLE`.
  disabled.ss_flags = SS_DISABLE;
  sigaltstack(&disabled, nullptr);
}

void containCrashes() {
  [[maybe_unused]] static const auto *const stack = new AlternateStack;

  struct sigaction action = {};
  action.sa_handler = onCrash;
  action.sa_flags = SA_ONSTACK;
  sigemptyset(&action.sa_mask);
  for (const int number : {SIGSEGV, SIGBUS}) {
    sigaction(number, &action, &earlierCrashActions[number]);
  }
}

bool hasCrashed() { return isCrashed; }

} // namespace coilpad::signals
