package app.samesum.nativemodule

import java.io.IOException
import java.lang.management.ManagementFactory
import java.util.concurrent.CompletableFuture
import java.util.concurrent.CountDownLatch

private val TOOLS =
  mapOf(
    "SHA-256" to "sha256sum",
    "SHA-512" to "sha512sum",
    "SHA-1" to "sha1sum",
    "MD5" to "md5sum",
    "XXH64" to "xxh64sum",
  )

fun toolHash(
  content: ByteArray,
  algorithm: String = "SHA-256",
) = exec(TOOLS.getValue(algorithm), input = content).substringBefore(' ')

private fun TestStream.asFile(head: String = "none") = FileToHash(head, ::asInput)

private fun batch(vararg files: FileToHash) = HashBatch(files.toList(), "SHA-256")

private fun expected(
  content: ByteArray,
  algorithm: String = "SHA-256",
) = mapOf("hash" to toolHash(content, algorithm), "bytes" to content.size.toLong())

fun batchTests() {
  digestTests()
  stepTests()
}

private fun digestTests() {
  for ((algorithm, tool) in TOOLS) {
    test("$algorithm agrees with $tool, whatever the size and however short the reads") {
      val step = HashBatch(samples.map { choppy(it).asFile() }, algorithm).advance(FOREVER)
      expect(samples.map { expected(it, algorithm) }, step.digests)
      expect(step.digests.map { it["hash"] }, samples.map { hashOf(it, algorithm) })
      expect(samples.sumOf { it.size.toLong() }, step["bytes"])
    }
  }

  test("XXH64 keeps its leading zeros") {
    val inputs = List(64) { byteArrayOf(it.toByte()) }
    val hashes = inputs.map { toolHash(it, "XXH64") }
    expect(true, hashes.any { it.startsWith("0") })
    expect(hashes, inputs.map { hashOf(it, "XXH64") })
  }

  test("a head is the SHA-256 of the start, and 'only' reads no further") {
    for (content in samples) {
      val start = content.copyOf(minOf(content.size, HEAD_BYTES))
      val head = "head" to toolHash(start)
      val stopped = choppy(content)
      val files = listOf(choppy(content).asFile("also"), stopped.asFile("only"))
      val step = HashBatch(files + choppy(content).asFile(), "MD5").advance(FOREVER)
      val whole = expected(content, "MD5")
      expect(listOf(whole + head, expected(start, "MD5") + head, whole), step.digests)
      expect(start.size.toLong() to true, stopped.position to stopped.closed)
    }
  }

  test("a stream over 4 GiB has the hash that sha256sum gives") {
    // head -c 4294967301 /dev/zero | sha256sum
    val hash = "709fc0b74f7c916cedccb212d681c035f36ffbb31ebfe806eb40c31592744eb5"
    val step = batch(TestStream(4_294_967_301).asFile()).advance(FOREVER)
    expect(listOf(mapOf("hash" to hash, "bytes" to 4_294_967_301)), step.digests)
  }
}

private fun stepTests() {
  test("each step reports its own bytes, over one open stream") {
    val stream = TestStream(2L * CHUNK_BYTES + 5)
    var opens = 0
    val batch = batch(FileToHash("none") { stream.asInput().also { opens++ } })
    val steps = List(3) { batch.advance(0) }
    expect(listOf(1_048_576L, 1_048_576L, 5L), steps.map { it["bytes"] })
    expect(listOf(0, 0, 1), steps.map { it.digests.size })
    expect(listOf(1, 1_048_576, true), listOf(opens, stream.largestRequest, stream.closed))
  }

  test("a bad file gives its exception, and leaves nothing in the next one's hash") {
    val refused = FileToHash("none") { throw SecurityException("No grant") }
    val torn = TestStream(FOREVER) { if (it > CHUNK_BYTES) throw IOException("EIO") else 4096 }
    val step = batch(refused, torn.asFile("also"), choppy(samples[1]).asFile()).advance(FOREVER)
    val errors = listOf("java.lang.SecurityException: No grant", "java.io.IOException: EIO")
    expect(errors.map { mapOf("error" to it) } + expected(samples[1]), step.digests)
  }

  test("a close from another thread ends a step within a chunk, and opens no more files") {
    val reading = CountDownLatch(1)
    val cancelled = CountDownLatch(1)
    val stream =
      TestStream(FOREVER) { position ->
        if (position == 3L * CHUNK_BYTES) {
          reading.countDown()
          cancelled.await()
        }
        CHUNK_BYTES
      }
    val batch = batch(stream.asFile(), FileToHash("none") { error("Opened") })
    val step = CompletableFuture.supplyAsync({ batch.advance(FOREVER) }, threads)
    reading.await()
    batch.close()
    cancelled.countDown()
    val closed = mapOf("error" to "java.io.IOException: The reader is closed")
    expect(listOf(closed, closed), step.get().digests)
    expect(3L * CHUNK_BYTES to true, stream.position to stream.closed)
  }

  test("lanes that run at once never share a buffer") {
    val digests = samples.map { expected(it) }
    val batches = List(16) { HashBatch(samples.map { choppy(it).asFile() }, "SHA-256") }
    val lanes = batches.map { threads.submit { expect(digests, it.advance(FOREVER).digests) } }
    lanes.forEach { it.get() }
  }

  test("a thousand small files allocate less than ten chunks") {
    val memory = ManagementFactory.getThreadMXBean() as com.sun.management.ThreadMXBean
    val before = memory.currentThreadAllocatedBytes
    repeat(1000) { batch(TestStream(100).asFile()).advance(0) }
    expect(true, memory.currentThreadAllocatedBytes - before < 10 * CHUNK_BYTES)
  }
}
