-- A JPEG does not compress, and trying costs more than storing it.
ALTER TABLE "uploads" ALTER COLUMN "data" SET STORAGE EXTERNAL, ALTER COLUMN "thumbnail" SET STORAGE EXTERNAL;
