package app.samesum.nativemodule

import java.io.IOException
import java.io.InputStream
import java.lang.management.ManagementFactory
import java.security.MessageDigest
import java.util.HexFormat
import java.util.concurrent.CompletableFuture
import java.util.concurrent.CountDownLatch
import java.util.concurrent.Executors
import java.util.concurrent.TimeUnit
import kotlin.random.Random
import kotlin.system.exitProcess

private const val FOREVER = Long.MAX_VALUE

/** Serves [size] bytes of [content], or zeros, and at most [nextLimit] of them in one read. */
private class TestStream(
  private val size: Long,
  private val content: ByteArray? = null,
  private val nextLimit: (position: Long) -> Int = { Int.MAX_VALUE },
) : InputStream() {
  var position = 0L
  var largestRequest = 0

  @Volatile var closed = false

  override fun read(): Int = error("Reads a single byte")

  override fun read(
    buffer: ByteArray,
    offset: Int,
    length: Int,
  ): Int {
    largestRequest = maxOf(largestRequest, length)
    val limit = nextLimit(position)
    // Like a pipe that is closed under its reader, this reports an end and no error.
    if (closed || position == size) return -1
    val count = minOf(length.toLong(), limit.toLong(), size - position).toInt()
    content?.copyInto(buffer, offset, position.toInt(), position.toInt() + count)
      ?: buffer.fill(0, offset, offset + count)
    position += count
    return count
  }

  override fun close() {
    closed = true
  }
}

private fun expect(
  expected: Any?,
  actual: Any?,
) = check(expected == actual) { "Expected $expected, got $actual" }

private fun failureOf(action: () -> Any) = runCatching(action).exceptionOrNull()?.message

private fun sha256(bytes: ByteArray) =
  HexFormat.of().formatHex(MessageDigest.getInstance("SHA-256").digest(bytes))

private fun ChunkReader.chunkByChunk(): List<HashStep> =
  generateSequence(hash(0)) { if (it.hash == null) hash(0) else null }.toList()

private fun choppy(content: ByteArray): TestStream {
  val random = Random(content.size)
  return TestStream(content.size.toLong(), content) { random.nextInt(0, 70_000) }
}

private val samples =
  listOf(0, 1, 64, CHUNK_BYTES - 1, CHUNK_BYTES, CHUNK_BYTES + 1, 3 * CHUNK_BYTES + 7)
    .map { Random(it).nextBytes(it) }

private val threads = Executors.newCachedThreadPool()
private var failures = 0

private fun test(
  name: String,
  body: () -> Unit,
) {
  val failure = runCatching { threads.submit(body).get(5, TimeUnit.MINUTES) }.exceptionOrNull()
  println(if (failure == null) "ok    $name" else "FAIL  $name: ${failure.cause ?: failure}")
  if (failure != null) failures++
}

fun main() {
  test("a small file takes one call, which opens and closes it") {
    val stream = TestStream(6, "hello\n".toByteArray())
    val step = ChunkReader { stream }.hash(0)
    expect("5891b5b522d5df086d0ff0b110fbd9d21bb4fc7163af34d08286a2e846f6be03", step.hash)
    expect(6L, step.bytes)
    expect(true, stream.closed)
  }

  test("an empty file has the empty hash") {
    val step = ChunkReader { TestStream(0) }.hash(0)
    expect("e3b0c44298fc1c149afbf4c8996fb92427ae41e4649b934ca495991b7852b855", step.hash)
  }

  test("short reads change neither the hash nor the count") {
    for (content in samples) {
      val steps = ChunkReader { choppy(content) }.chunkByChunk()
      expect(sha256(content), steps.last().hash)
      expect(content.size.toLong(), steps.sumOf { it.bytes })
    }
  }

  test("read gives full chunks and then a short one, with no padding") {
    for (content in samples) {
      val reader = ChunkReader { choppy(content) }
      val chunks = List(content.size / CHUNK_BYTES + 1) { reader.read() }
      expect(true, content.contentEquals(chunks.reduce(ByteArray::plus)))
      expect(true, reader.closed)
    }
  }

  test("each step reports its own bytes, over one open stream") {
    val stream = TestStream(2L * CHUNK_BYTES + 5)
    var opens = 0
    val steps = ChunkReader { stream.also { opens++ } }.chunkByChunk()
    expect(listOf(1_048_576L, 1_048_576L, 5L), steps.map { it.bytes })
    expect(1, opens)
    expect(1_048_576, stream.largestRequest)
  }

  test("a close from another thread ends a step within a chunk, with no hash") {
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
    val reader = ChunkReader { stream }
    val outcome = CompletableFuture.supplyAsync({ failureOf { reader.hash(FOREVER) } }, threads)
    reading.await()
    reader.close()
    cancelled.countDown()
    expect("The reader is closed", outcome.get())
    expect(3L * CHUNK_BYTES, stream.position)
    expect(true, stream.closed)
  }

  test("a close during a slow open still closes the stream") {
    val stream = TestStream(10)
    lateinit var reader: ChunkReader
    reader = ChunkReader { stream.also { reader.close() } }
    expect("The reader is closed", failureOf { reader.hash(0) })
    expect(true, stream.closed)
  }

  test("a finished reader gives no second hash") {
    val reader = ChunkReader { TestStream(10) }
    reader.hash(0)
    expect("The reader is closed", failureOf { reader.hash(0) })
  }

  test("a failing stream is closed, and cannot be resumed past the gap") {
    val stream = TestStream(FOREVER) { if (it > CHUNK_BYTES) throw IOException("EIO") else 4096 }
    val reader = ChunkReader { stream }
    expect("EIO", failureOf { reader.hash(FOREVER) })
    expect(true, stream.closed)
    expect("The reader is closed", failureOf { reader.hash(0) })
  }

  test("a refused open keeps its exception") {
    expect("No grant", failureOf { ChunkReader { throw SecurityException("No grant") }.hash(0) })
  }

  test("lanes that run at once never share a buffer") {
    val lanes =
      List(8) { samples }.flatten().map { content ->
        threads.submit {
          expect(sha256(content), ChunkReader { choppy(content) }.chunkByChunk().last().hash)
        }
      }
    lanes.forEach { it.get() }
  }

  test("a thousand small files allocate less than ten chunks") {
    val memory = ManagementFactory.getThreadMXBean() as com.sun.management.ThreadMXBean
    val before = memory.currentThreadAllocatedBytes
    repeat(1000) { ChunkReader { TestStream(100) }.hash(0) }
    expect(true, memory.currentThreadAllocatedBytes - before < 10 * CHUNK_BYTES)
  }

  test("a stream over 4 GiB has the hash that sha256sum gives") {
    val step = ChunkReader { TestStream(4_294_967_301) }.hash(FOREVER)
    expect(4_294_967_301, step.bytes)
    // head -c 4294967301 /dev/zero | sha256sum
    expect("709fc0b74f7c916cedccb212d681c035f36ffbb31ebfe806eb40c31592744eb5", step.hash)
  }

  exitProcess(if (failures == 0) 0 else 1)
}
