import app.coilpad.python.CoreConnection
import app.coilpad.python.NativeCore
import java.io.File
import kotlin.concurrent.thread

/** Joins standard input and output to the core through the Android shell's Kotlin and JNI. */
object Desktop {
    private external fun pipe(): IntArray

    private external fun startPython()

    @JvmStatic
    fun main(args: Array<String>) {
        System.loadLibrary("coilpad_python")
        val (requestsOut, requestsIn) = pipe()
        val (eventsOut, eventsIn) = pipe()
        thread(isDaemon = true) {
            NativeCore.serve(requestsOut, eventsIn, args[0]) {
                check("--fail" !in args) { "no assets" }
                startPython()
            }
        }
        val connection =
            CoreConnection(
                File("/dev/fd/$requestsIn").outputStream(),
                File("/dev/fd/$eventsOut").inputStream(),
                onBatch = { System.out.write("$it\n".toByteArray()) },
                onEnd = {},
            )
        System.`in`.reader().forEachLine(connection::send)
    }
}
