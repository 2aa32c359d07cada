-- Up Migration

-- The user whose name precedes `body`. The name is not stored, so deleting an account removes it here too.
ALTER TABLE notifications ADD actor_id uuid REFERENCES users;
