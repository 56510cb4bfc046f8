package app.samesum.nativemodule

import java.io.File
import java.util.concurrent.ExecutorService
import java.util.concurrent.Executors
import java.util.concurrent.TimeUnit
import kotlin.system.exitProcess

val threads: ExecutorService = Executors.newCachedThreadPool()
private var failures = 0

fun test(
  name: String,
  body: () -> Unit,
) {
  val failure = runCatching { threads.submit(body).get(5, TimeUnit.MINUTES) }.exceptionOrNull()
  println(if (failure == null) "ok    $name" else "FAIL  $name: ${failure.cause ?: failure}")
  if (failure != null) failures++
}

fun expect(
  expected: Any?,
  actual: Any?,
) = check(expected == actual) { "Expected $expected, got $actual" }

fun failureOf(action: () -> Any) = runCatching(action).exceptionOrNull()?.message

/** Runs a program, and gives what it printed. */
fun exec(
  vararg command: Any,
  input: ByteArray = ByteArray(0),
): String {
  val process = ProcessBuilder(command.map { "$it" }).redirectErrorStream(true).start()
  process.outputStream.use { it.write(input) }
  val output = process.inputReader().readText().trim()
  check(process.waitFor() == 0) { output }
  return output
}

/** Given a file, prints its digest. Otherwise runs every test. */
fun main(args: Array<String>) {
  if (args.isNotEmpty()) return println(digestOf(File(args.single())))
  readerTests()
  batchTests()
  outputTests()
  cacheTests()
  exitProcess(if (failures == 0) 0 else 1)
}
