// What Android and Chaquopy supply on a tablet: pipes, and a call that starts Python.

#include <Python.h>
#include <dlfcn.h>
#include <jni.h>
#include <unistd.h>

extern "C" JNIEXPORT jintArray JNICALL Java_Desktop_pipe(JNIEnv *env, jobject) {
  int ends[2];
  if (pipe(ends) != 0) return nullptr;
  const jintArray array = env->NewIntArray(2);
  env->SetIntArrayRegion(array, 0, 2, ends);
  return array;
}

extern "C" JNIEXPORT void JNICALL Java_Desktop_startPython(JNIEnv *, jobject) {
  // A desktop's extension modules expect Python's symbols to be global.
  Dl_info library;
  dladdr(&PyLong_Type, &library);
  dlopen(library.dli_fname, RTLD_NOW | RTLD_GLOBAL);
  Py_Initialize();
  PyRun_SimpleString("import java.android");
  PyEval_SaveThread();
}
