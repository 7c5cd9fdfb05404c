-- Templates are read from transactions_by_creator.
DROP INDEX transactions_recent_by_creator;
