package app.samesum.nativemodule

import java.io.File
import java.io.FileOutputStream
import java.io.RandomAccessFile
import java.util.concurrent.CompletableFuture

fun outputTests() =
  inScratchFolder { folder ->
    test("an output that its provider did not truncate is emptied, and can be covered") {
      val file = File(folder, "manifest").apply { writeText("a long old manifest") }
      RandomAccessFile(file, "rw").use { untruncated ->
        val output = Output(FileOutputStream(untruncated.fd))
        expect(0L, output.empty())
        output.write("### lines".toByteArray())
        output.rewind()
        output.write("new".toByteArray())
        output.commit()
      }
      expect("new lines", file.readText())
    }

    test("a pipe says that it cannot seek, and still takes its content") {
      val pipe = File(folder, "pipe").also { exec("mkfifo", it) }
      val received = CompletableFuture.supplyAsync({ exec("cat", pipe) }, threads)
      val output = Output(pipe.outputStream())
      expect(null, output.empty())
      output.write("lines".toByteArray())
      output.commit()
      expect("lines", received.get())
    }
  }
