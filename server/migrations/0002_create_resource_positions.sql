-- An R*Tree stores float32 and rounds outwards, so queries repeat the bounds
-- check on the exact coordinates in resource_search_keys.
CREATE VIRTUAL TABLE `resource_positions` USING rtree(
	`position_id`,
	`min_lng`, `max_lng`,
	`min_lat`, `max_lat`
);
