cmake_minimum_required(VERSION 3.18)
project(coilpad_jvm_test C CXX)

# Android's own build file, on a folder that is laid out like Chaquopy's archive.
file(GLOB jni_platform "${JAVA_HOME}/include/*/jni_md.h")
get_filename_component(jni_platform "${jni_platform}" DIRECTORY)
include_directories("${JAVA_HOME}/include" "${jni_platform}")
set(CMAKE_LIBRARY_OUTPUT_DIRECTORY "${CMAKE_BINARY_DIR}")
add_subdirectory(../../../packages/python-runtime/android/src/main/cpp android)
target_sources(coilpad_python PRIVATE desktop.cpp)
