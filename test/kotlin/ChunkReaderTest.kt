package app.samesum.nativemodule

import java.io.IOException

private const val CLOSED = "The reader is closed"

fun readerTests() {
  test("read gives full chunks and then a short one, with no padding") {
    for (content in samples) {
      val stream = choppy(content)
      val reader = ChunkReader { stream.asInput() }
      val chunks = List(content.size / CHUNK_BYTES + 1) { reader.read() }
      expect(true, content.contentEquals(chunks.reduce(ByteArray::plus)))
      expect(listOf(true, true, false), listOf(reader.ended, stream.closed, reader.fromDrive))
    }
  }

  test("a close during a slow open still closes the stream") {
    val stream = TestStream(10)
    lateinit var reader: ChunkReader
    reader = ChunkReader { stream.asInput().also { reader.close() } }
    expect(CLOSED, failureOf { reader.read() })
    expect(true, stream.closed)
  }

  test("a finished reader does not start again") {
    val reader = ChunkReader { TestStream(10).asInput() }
    reader.read()
    expect(CLOSED, failureOf { reader.read() })
  }

  test("a failing stream is closed, and cannot be resumed past the gap") {
    val stream = TestStream(FOREVER) { if (it > 5000) throw IOException("EIO") else 4096 }
    val reader = ChunkReader { stream.asInput() }
    expect("EIO", failureOf { reader.read() })
    expect(true, stream.closed)
    expect(CLOSED, failureOf { reader.read() })
  }
}
