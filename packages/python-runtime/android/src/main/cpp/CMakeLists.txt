cmake_minimum_required(VERSION 3.18)
project(coilpad_python C CXX)

# Linked by name and not by path, or Gradle would package a second libpython beside Chaquopy's.
set(python "${PYTHON_FOLDER}/${ANDROID_ABI}")
add_library(Python3::Python INTERFACE IMPORTED)
target_include_directories(Python3::Python INTERFACE "${python}/include/python3.12")
target_link_directories(Python3::Python INTERFACE "${python}/jniLibs/${ANDROID_ABI}")
target_link_libraries(Python3::Python INTERFACE python3.12)

add_subdirectory(../../../../cpp core)

add_library(coilpad_python SHARED native-core.cpp)
target_link_libraries(coilpad_python PRIVATE coilpad_core)
