DROP INDEX "gigs_organizer_id_id_index";--> statement-breakpoint
ALTER TABLE "uploads" ALTER COLUMN "thumbnail" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "contracts" ADD COLUMN "language" text;--> statement-breakpoint
CREATE INDEX "gigs_organizer_id_start_at_id_index" ON "gigs" USING btree ("organizer_id","start_at","id");