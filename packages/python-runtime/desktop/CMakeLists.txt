cmake_minimum_required(VERSION 3.18)
project(coilpad_python_host C CXX)

find_package(Python3 3.12 EXACT REQUIRED COMPONENTS Interpreter Development.Embed)
add_subdirectory(../cpp core)

get_filename_component(runner_directory ../python ABSOLUTE)
add_executable(python-host main.cpp)
target_compile_definitions(python-host PRIVATE
  "PYTHON_EXECUTABLE=\"${Python3_EXECUTABLE}\"" "RUNNER_DIRECTORY=\"${runner_directory}\"")
target_link_libraries(python-host PRIVATE coilpad_core)
