require "digest"
require "fileutils"
require "pathname"

# Fetches CPython for iOS. A podspec's `prepare_command` is not promised to run for a local pod.
module CoilpadPython
  # Python 3.12.16, as built by BeeWare.
  ARCHIVE_URL = "https://github.com/beeware/Python-Apple-support/releases/download/" \
                "3.12-b13/Python-3.12-iOS-support.b13.tar.gz"
  ARCHIVE_SHA256 = "4eea2c76ad70f2df8c1767489315a16d72cd96ce5c086412ee2d154c3bd8e257"
  UNUSED_LIBRARY = %w[ensurepip idlelib test tkinter turtle.py turtledemo].freeze

  PACKAGE = File.expand_path("..", __dir__)
  FOLDER = File.join(PACKAGE, "build/ios")
  FRAMEWORK = File.join(FOLDER, "Python.xcframework")
  REQUIREMENTS = File.join(PACKAGE, "requirements.txt")
  PRIVACY_MANIFEST = File.join(__dir__, "PrivacyInfo.xcprivacy")

  class << self
    def prepare
      stamp = File.join(FOLDER, "prepared")
      recipe = [__FILE__, REQUIREMENTS, PRIVACY_MANIFEST].map { |path| Digest::SHA256.file(path) }.join
      return if File.exist?(stamp) && File.read(stamp) == recipe && File.exist?(build_python)

      FileUtils.rm_rf(FOLDER)
      FileUtils.mkdir_p(FOLDER)
      link_build_python
      unpack_framework
      compile_library
      add_privacy_manifests
      run(build_python, "-m", "pip", "install", "--quiet", "--no-compile",
          "--target", File.join(FOLDER, "packages"), "--requirement", REQUIREMENTS)
      File.write(stamp, recipe)
    end

    private

    def run(*command)
      system(*command, :exception => true)
    end

    # A link, since Xcode's build phases do not have the shell's PATH.
    def build_python
      File.join(FOLDER, "python3.12")
    end

    def link_build_python
      command = [ENV.fetch("COILPAD_PYTHON", "python3.12"), "-c", "import sys; print(sys.executable)"]
      File.symlink(IO.popen(command, &:read).strip, build_python)
    rescue Errno::ENOENT
      raise Pod::Informative, "Python 3.12 is needed (python3.12 on PATH, or COILPAD_PYTHON)."
    end

    def unpack_framework
      archive = File.join(FOLDER, "support.tar.gz")
      run("curl", "--fail", "--location", "--output", archive, ARCHIVE_URL)
      unless Digest::SHA256.file(archive).hexdigest == ARCHIVE_SHA256
        raise Pod::Informative, "#{ARCHIVE_URL} does not have the expected SHA-256."
      end

      run("tar", "-xzf", archive, "-C", FOLDER, "Python.xcframework")
      File.delete(archive)
    end

    # The bundle is read-only, so Python could never cache bytecode there itself.
    def compile_library
      library = File.join(FRAMEWORK, "lib/python3.12")
      FileUtils.rm_rf(UNUSED_LIBRARY.map { |name| File.join(library, name) })
      run(build_python, "-m", "compileall", "-q", "--invalidation-mode", "unchecked-hash", library)
    end

    # The archive has manifests for the two OpenSSL extensions. `mmap` calls `fstat` too.
    def add_privacy_manifests
      targets = {
        "*/Python.framework" => "PrivacyInfo.xcprivacy",
        "*/lib-*/python3.12/lib-dynload" => "mmap.xcprivacy",
      }
      targets.each do |pattern, name|
        Dir.glob(pattern, :base => FRAMEWORK).each do |folder|
          FileUtils.cp(PRIVACY_MANIFEST, File.join(FRAMEWORK, folder, name))
        end
      end
    end
  end
end

# Call it inside the app's target.
def use_coilpad_python!
  CoilpadPython.prepare
  package = Pathname(CoilpadPython::PACKAGE).relative_path_from(Pod::Config.instance.installation_root)
  script_phase :name => "Install Python",
               :script => %(bash "$PROJECT_DIR/#{package}/ios/install-python.sh" "#{package}"),
               :always_out_of_date => "1"
end
