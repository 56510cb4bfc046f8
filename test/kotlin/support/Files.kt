package app.samesum.nativemodule

import java.io.File
import java.io.FileDescriptor

// What the tests and the benchmark share.

const val FOREVER = Long.MAX_VALUE

private val fdField = FileDescriptor::class.java.getDeclaredField("fd").apply { trySetAccessible() }

/** What a provider gives for a real file. */
fun File.asInput() = inputStream().let { Input(it, fdField.getInt(it.fd)) }

val Map<String, Any>.digests get() = (getValue("digests") as List<*>).map { it as Map<*, *> }

fun batchOf(
  files: List<File>,
  head: String = "none",
  algorithm: String = "SHA-256",
) = HashBatch(files.map { FileToHash(head, it::asInput) }, algorithm)

fun digestOf(
  file: File,
  head: String = "none",
) = batchOf(listOf(file), head).advance(FOREVER).digests.single()
