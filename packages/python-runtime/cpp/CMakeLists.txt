# The core, for the desktop and Android. The includer supplies Python as `Python3::Python`.
find_package(Threads REQUIRED)

file(GLOB sources CONFIGURE_DEPENDS *.cpp)
add_library(coilpad_core STATIC ${sources})
set_target_properties(coilpad_core PROPERTIES
  CXX_VISIBILITY_PRESET hidden POSITION_INDEPENDENT_CODE ON UNITY_BUILD ON UNITY_BUILD_BATCH_SIZE 6)
target_compile_features(coilpad_core PUBLIC cxx_std_20)
target_compile_options(coilpad_core PUBLIC -Wall -Wextra)
target_include_directories(coilpad_core PUBLIC .)
target_link_libraries(coilpad_core PUBLIC Python3::Python Threads::Threads ${CMAKE_DL_LIBS})
