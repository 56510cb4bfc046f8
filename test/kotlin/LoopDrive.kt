package app.samesum.nativemodule

import java.io.File
import java.io.RandomAccessFile
import kotlin.io.path.createTempDirectory

fun inScratchFolder(use: (File) -> Unit) {
  val folder = createTempDirectory("samesum-kotlin-").toFile()
  try {
    use(folder)
  } finally {
    folder.deleteRecursively()
  }
}

/** A mounted image, whose bytes can change behind the system's cache as a failing card's do. */
class LoopDrive(
  private val image: File,
  val root: File,
) {
  fun put(
    name: String,
    content: ByteArray,
  ) = File(root, name).apply { writeBytes(content) }

  /** Zeroes a file's first 4 KiB on the drive alone, and gives what the drive now holds. */
  fun damage(file: File): ByteArray {
    val content = file.readBytes()
    exec("sync", file)
    val start = String(content, 0, 4096, Charsets.ISO_8859_1)
    RandomAccessFile(image, "rwd").use {
      it.seek(image.readText(Charsets.ISO_8859_1).indexOf(start).toLong())
      it.write(ByteArray(4096))
    }
    return content.apply { fill(0, 0, 4096) }
  }
}

/** Only a refusal to mount skips the tests. A missing tool fails them. */
fun onLoopDrive(
  format: String,
  mount: String,
  tests: (LoopDrive) -> Unit,
) = inScratchFolder { folder ->
  fun attempt(vararg command: Any): String? =
    try {
      exec(*command)
    } catch (refusal: IllegalStateException) {
      println(
        "SKIP  the tests on a drive from $format: mounting is not allowed. ${refusal.message}",
      )
      null
    }

  val image = File(folder, "image").also { exec("truncate", "--size=48M", it) }
  val root = File(folder, "root").apply { mkdir() }
  val device = attempt("losetup", "--find", "--show", image) ?: return@inScratchFolder
  try {
    exec(*format.split(" ").toTypedArray(), device)
    attempt(mount, device, root) ?: return@inScratchFolder
    try {
      tests(LoopDrive(image, root))
    } finally {
      exec("umount", "--lazy", root)
    }
  } finally {
    exec("losetup", "--detach", device)
  }
}
