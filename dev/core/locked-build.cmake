# Configures and builds TARGET under a file lock, which the system releases even if the build is killed.
file(LOCK ${BUILD_DIRECTORY} DIRECTORY)

execute_process(
  COMMAND ${CMAKE_COMMAND} -G Ninja -S ${SOURCE_DIRECTORY} -B ${BUILD_DIRECTORY} ${CONFIGURE_ARGUMENTS}
  OUTPUT_QUIET
  COMMAND_ERROR_IS_FATAL ANY)

execute_process(
  COMMAND ${CMAKE_COMMAND} --build ${BUILD_DIRECTORY} --target ${TARGET} --parallel ${JOB_COUNT}
  COMMAND_ERROR_IS_FATAL ANY)
