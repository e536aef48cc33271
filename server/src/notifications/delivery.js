import { sql } from "drizzle-orm";
import { firstRow } from "../platform/statements.js";
import { audiencesIn, MEMBERS } from "./audience.js";
import { notifications } from "./tables.js";

const NOTICE_COLUMNS = sql`id uuid, kind text, subject jsonb, "values" jsonb, "onceKey" text`;

/**
 * A statement that stores each of `notices` for everyone in its audience but the actor and those who
 * muted its group. It gives every member as `readers`, or null for none, and what it stored as
 * `storedKeys`, each "<noticeId> <userId>": joining the two here would take a sixth of its time.
 * With `buildChange`, it first makes that change, and does the rest only if the change returned a row.
 */
export const deliveryStatement = (buildChange) =>
  firstRow((ctx, { notices, ...values }) => {
    const { db, user, clock } = ctx;
    const actorId = sql`${user?.id ?? null}::uuid`;
    const change = db.$with("change").as(buildChange?.(ctx, values) ?? sql`select`);
    const readers = db.$with("readers").as(sql`
      select audience.id, kind, subject, "values", "onceKey",
        member.id as user_id, member.role, member.language, member.muted_groups, member.act_id
      from ${audiencesIn(notices, NOTICE_COLUMNS)}, ${MEMBERS}
      where exists (select from change)`);
    const stored = db.$with("stored").as(sql`
      insert into ${notifications} (id, user_id, kind, subject, "values", talent_id, actor_user_id, once_key, created_at)
      select id, user_id, kind, subject, "values", act_id, ${actorId}, "onceKey", ${clock.now()}::timestamptz from readers
      where user_id is distinct from ${actorId} and split_part(kind, '.', 1) <> all(muted_groups)
      on conflict do nothing returning concat(id, ' ', user_id) as key`);
    return db
      .with(change, readers, stored)
      .select({
        readers: sql`json_agg(json_build_object('noticeId', id, 'userId', user_id, 'role', role,
          'language', language, 'talentId', act_id))`,
        storedKeys: sql`to_json(array(select key from stored))`,
      })
      .from(sql`readers`);
  });
