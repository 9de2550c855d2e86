-- A status note is now a message of its thread, which a later status leaves alone.
INSERT INTO ticket_messages (id, ticket_id, author_role, body, created_at)
SELECT gen_random_uuid(), id, 'admin', reviewer_note, updated_at
FROM tickets
WHERE reviewer_note <> ''
ORDER BY position;
