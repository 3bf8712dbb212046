import app.coilpad.device.SandboxEntry
import app.coilpad.device.SandboxFiles

private fun describe(entry: SandboxEntry?): String = entry?.run { "$path|$kind|$size|$modifiedAt" } ?: "nothing"

/** Takes one call a line, with tabs between its words, and answers each with a line. */
fun main() {
    for (line in generateSequence(::readlnOrNull)) {
        val words = line.split("\t")
        val answer =
            runCatching {
                when (words[0]) {
                    "stat" -> describe(SandboxFiles.stat(words[1]))
                    "scan" -> SandboxFiles.scan(words[1], words[2].toBoolean()).joinToString("\t", transform = ::describe)
                    else -> SandboxFiles.rename(words[1], words[2], words[3].toBoolean()).let { "done" }
                }
            }
        System.out.write("${answer.getOrDefault("failed")}\n".toByteArray())
        System.out.flush()
    }
}
