package app.samesum.nativemodule

import java.io.InputStream
import kotlin.random.Random

/** Serves [size] bytes of [content], or zeros, and at most [nextLimit] of them in one read. */
class TestStream(
  private val size: Long,
  private val content: ByteArray? = null,
  private val nextLimit: (position: Long) -> Int = { Int.MAX_VALUE },
) : InputStream() {
  var position = 0L
  var largestRequest = 0

  @Volatile var closed = false

  fun asInput() = Input(this, -1)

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

fun choppy(content: ByteArray): TestStream {
  val random = Random(content.size)
  return TestStream(content.size.toLong(), content) { random.nextInt(0, 3000) }
}

val samples =
  listOf(0, 1, 31, 32, 64, 111, 128, 3 * CHUNK_BYTES + 7)
    .plus(listOf(HEAD_BYTES, CHUNK_BYTES).flatMap { it - 1..it + 1 })
    .map { Random(it).nextBytes(it) }
