package app.samesum.nativemodule

import java.io.File
import java.io.RandomAccessFile
import java.lang.ref.Reference
import java.nio.channels.FileChannel
import java.util.concurrent.FutureTask
import kotlin.random.Random

private val random = Random(1)

private fun photo() = random.nextBytes(2 * CHUNK_BYTES + 1234)

private fun <T> onNewThread(work: () -> T): T = FutureTask(work).also { Thread(it).start() }.get()

private val Map<*, *>.verdict get() = this["hash"] to this["fromDrive"]

fun cacheTests() {
  test("the C library loads") { expect(true, PageCache.available) }

  test("without the C library, a file is hashed and not confirmed") {
    inScratchFolder { folder ->
      val file = File(folder, "photo").apply { writeBytes(photo()) }
      val classes = System.getProperty("java.class.path")
      val opens = "--add-opens=java.base/java.io=ALL-UNNAMED"
      val printed = exec("java", opens, "-cp", classes, "app.samesum.nativemodule.MainKt", file)
      expect("{hash=${toolHash(file.readBytes())}, bytes=${file.length()}}", printed.lines().last())
    }
  }

  onLoopDrive("mkfs.ext4 -b 4096 -O inline_data", "mount", ::kernelTests)

  onLoopDrive("mkfs.exfat", "mount.exfat-fuse") { drive ->
    test("FUSE: damage that its own cache hides is not called read from the drive") {
      val content = photo()
      val file = drive.put("photo", content).also(drive::damage)
      expect(toolHash(content) to null, digestOf(file).verdict)
    }

    test("FUSE: no small file is confirmed") {
      val files = listOf(0, 1, 4096).map { drive.put("small $it", random.nextBytes(it)) }
      expect(listOf(null, null, null), files.map { digestOf(it)["fromDrive"] })
    }
  }
}

private fun kernelTests(drive: LoopDrive) {
  test("ext4: hashing sees damage that a plain read misses") {
    val content = photo()
    val file = drive.put("hashed", content)
    val damaged = drive.damage(file)
    expect(toolHash(content), toolHash(file.readBytes()))
    expect(toolHash(damaged) to true, digestOf(file).verdict)
  }

  test("ext4: so does a reader, with each chunk on another thread") {
    val file = drive.put("read", photo())
    val damaged = drive.damage(file)
    val reader = ChunkReader { file.asInput() }
    val first = onNewThread(reader::read)
    expect(false, reader.fromDrive)
    val content = first + onNewThread(reader::read) + onNewThread(reader::read)
    expect(toolHash(damaged) to true, toolHash(content) to reader.fromDrive)
  }

  test("ext4: files that were only just written come from the drive") {
    val files = listOf(500, 4096, 4097, CHUNK_BYTES).map { drive.put("$it", random.nextBytes(it)) }
    expect(files.map { true }, batchOf(files).advance(FOREVER).digests.map { it["fromDrive"] })
  }

  test("ext4: a sparse file is confirmed by the blocks that it has") {
    val file = drive.put("sparse", random.nextBytes(10_000))
    RandomAccessFile(file, "rw").use { it.setLength(5L * CHUNK_BYTES) }
    expect(toolHash(file.readBytes()) to true, digestOf(file).verdict)
  }

  test("ext4: an empty file, or one that is kept in its inode, is not confirmed") {
    for (content in listOf(ByteArray(0), random.nextBytes(20))) {
      expect(toolHash(content) to null, digestOf(drive.put("tiny", content)).verdict)
    }
  }

  test("ext4: a file that stays partly cached is not confirmed, whatever else is being read") {
    val held = drive.put("held", photo())
    val other = drive.put("other", photo())
    val mapped = FileChannel.open(held.toPath()).use { it.map(FileChannel.MapMode.READ_ONLY, 0, 1) }
    mapped.load()
    val reader = ChunkReader { held.asInput() }
    val lane = threads.submit { repeat(20) { digestOf(other) } }
    while (!reader.ended) reader.read().also { digestOf(other) }
    lane.get()
    expect(false, reader.fromDrive)
    Reference.reachabilityFence(mapped)
  }

  test("ext4: a head fetches 4 KiB from the drive, and nothing if it is cached") {
    val file = drive.put("head", photo())

    fun fetchedForHead(): Long {
      val before = PageCache.fetchedByThread()
      expect(null, digestOf(file, "only")["fromDrive"])
      return PageCache.fetchedByThread() - before
    }
    expect(0L, fetchedForHead())
    file.asInput().run { stream.use { PageCache.drop(fd) } }
    expect(4096L, fetchedForHead())
  }
}
