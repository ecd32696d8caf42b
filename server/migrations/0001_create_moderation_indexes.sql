-- Full-text index for the back office's resource search. Apostrophes are
-- removed so that "Marys" and "Mary's" are one token.
CREATE VIRTUAL TABLE `resource_words` USING fts5(
	`words`,
	content = '', contentless_delete = 1,
	tokenize = 'unicode61 remove_diacritics 2'
);
--> statement-breakpoint
CREATE VIEW `resource_words_source` AS
SELECT `row_id`,
	replace(replace(concat_ws(' ', `name`, `city`, `state`, `zip`), '''', ''), '’', '') AS `words`
FROM `resources`;
--> statement-breakpoint
CREATE TRIGGER `resource_words_insert` AFTER INSERT ON `resources` BEGIN
	INSERT INTO `resource_words` (rowid, `words`)
	SELECT * FROM `resource_words_source` WHERE `row_id` = new.`row_id`;
END;
--> statement-breakpoint
CREATE TRIGGER `resource_words_update` AFTER UPDATE ON `resources`
WHEN (new.`name`, new.`city`, new.`state`, new.`zip`) <> (old.`name`, old.`city`, old.`state`, old.`zip`) BEGIN
	REPLACE INTO `resource_words` (rowid, `words`)
	SELECT * FROM `resource_words_source` WHERE `row_id` = new.`row_id`;
END;
--> statement-breakpoint
-- The call list. The expression must equal END_DATE in call-list.ts.
CREATE INDEX `resources_oldest` ON `resources` (ifnull(`end_date`, '9999-12-31'), `last_verified`)
WHERE `status` = 'active';
--> statement-breakpoint
CREATE INDEX `resources_oldest_without_hours` ON `resources` (ifnull(`end_date`, '9999-12-31'), `last_verified`)
WHERE `status` = 'active' AND `has_hours` = 0;
--> statement-breakpoint
CREATE INDEX `resources_oldest_by_state` ON `resources` (`state`, ifnull(`end_date`, '9999-12-31'), `last_verified`, `has_hours`)
WHERE `status` = 'active';
--> statement-breakpoint
CREATE INDEX `resources_zip` ON `resources` (`zip`, `last_verified`);
--> statement-breakpoint
-- The review queue's "closed" and "not free" reports.
CREATE INDEX `suggestions_pending_flagged` ON `suggestions` (`created_at`)
WHERE `state` = 'pending' AND `flags` <> '[]';
