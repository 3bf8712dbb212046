#include "memory-ceiling.h"

#include "python-api.h"

#include <atomic>
#include <cstdlib>

#ifdef __APPLE__
#include <malloc/malloc.h>
#else
#include <malloc.h>
#endif

namespace coilpad::memory {
namespace {

/** Granted after the first refusal, so that the script can unwind and show its traceback. */
constexpr ptrdiff_t kHeadroomBytes = 32 * 1024 * 1024;

ptrdiff_t ceiling = 0;
std::atomic<ptrdiff_t> usedBytes = 0;
std::atomic<int> refusalCount = 0;
PyObjectArenaAllocator systemArenas;

ptrdiff_t blockSize(void *block) {
  if (block == nullptr) return 0;
#ifdef __APPLE__
  return malloc_size(block);
#else
  return malloc_usable_size(block);
#endif
}

bool fits(size_t bytes) {
  const ptrdiff_t room = ceiling + (refusalCount > 0 ? kHeadroomBytes : 0) - usedBytes;
  return room > 0 && bytes <= static_cast<size_t>(room);
}

bool admit(size_t bytes) {
  if (fits(bytes)) return true;
  refusalCount++;
  return false;
}

void *counted(void *block, ptrdiff_t replacedBytes = 0) {
  if (block != nullptr) usedBytes += blockSize(block) - replacedBytes;
  return block;
}

// Python wants a distinct pointer even for zero bytes.
void *allocate(void *, size_t bytes) {
  return admit(bytes) ? counted(std::malloc(bytes ? bytes : 1)) : nullptr;
}

void *allocateZeroed(void *, size_t count, size_t size) {
  const size_t bytes = count * size; // Python has checked this for overflow.
  return admit(bytes) ? counted(std::calloc(1, bytes ? bytes : 1)) : nullptr;
}

void *reallocate(void *, void *block, size_t bytes) {
  const size_t before = blockSize(block);
  if (bytes > before && !admit(bytes - before)) return nullptr;
  return counted(std::realloc(block, bytes ? bytes : 1), before);
}

void release(void *, void *block) {
  usedBytes -= blockSize(block);
  std::free(block);
}

void *allocateArena(void *, size_t bytes) {
  // Not yet a refusal: Python next tries `allocate`, until the last bytes are gone too.
  void *arena = fits(bytes) ? systemArenas.alloc(systemArenas.ctx, bytes) : nullptr;
  if (arena != nullptr) usedBytes += bytes;
  return arena;
}

void releaseArena(void *, void *arena, size_t bytes) {
  usedBytes -= bytes;
  systemArenas.free(systemArenas.ctx, arena, bytes);
}

} // namespace

void install(size_t ceilingBytes) {
  ceiling = ceilingBytes;
  // Small objects are cut from arenas, so the allocations that scripts make most are not slowed.
  PyMemAllocatorEx blocks = {nullptr, allocate, allocateZeroed, reallocate, release};
  PyMem_SetAllocator(PYMEM_DOMAIN_RAW, &blocks);
  PyObject_GetArenaAllocator(&systemArenas);
  PyObjectArenaAllocator arenas = {nullptr, allocateArena, releaseArena};
  PyObject_SetArenaAllocator(&arenas);
}

void beginJob() { refusalCount = 0; }

int refusals() { return refusalCount; }

} // namespace coilpad::memory
