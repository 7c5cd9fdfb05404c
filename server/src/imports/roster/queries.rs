use sqlx::PgConnection;
use uuid::Uuid;

pub async fn list_normalized_names(connection: &mut PgConnection) -> sqlx::Result<Vec<String>> {
    sqlx::query_scalar!("SELECT search_text FROM students")
        .fetch_all(connection)
        .await
}

/// For each of `names`, returns the only active user with that email, or with those words in their name.
pub async fn find_teacher_ids(
    connection: &mut PgConnection,
    names: &[String],
) -> sqlx::Result<Vec<Option<Uuid>>> {
    sqlx::query_scalar!(
        "SELECT (
            SELECT (array_agg(id))[1]
            FROM users
            WHERE active AND (email = lower(name) OR strpos(
                ' ' || normalize_search_text(display_name) || ' ',
                ' ' || normalize_search_text(name) || ' '
            ) > 0)
            HAVING count(*) = 1
        )
        FROM unnest($1::text[]) WITH ORDINALITY AS teacher (name)
        ORDER BY ordinality",
        names,
    )
    .fetch_all(connection)
    .await
}

pub async fn mark_students(
    connection: &mut PgConnection,
    import_id: Uuid,
    ids: &[Uuid],
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE students SET import_id = $1 WHERE id = ANY($2)",
        import_id,
        ids
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Deletes the import's students to whom no transaction is allocated, and returns their number.
///
/// The caller holds `lock_settings_for_update`.
pub async fn delete_students(
    connection: &mut PgConnection,
    import_id: Uuid,
) -> sqlx::Result<usize> {
    // `DELETE` alone would lock the rows in scan order, whereas updates lock them in id order.
    sqlx::query!(
        "SELECT FROM students WHERE import_id = $1 ORDER BY id FOR UPDATE",
        import_id
    )
    .execute(&mut *connection)
    .await?;
    let deletion = sqlx::query!(
        "DELETE FROM students
        WHERE import_id = $1 AND NOT EXISTS (SELECT FROM allocations WHERE student_id = students.id)",
        import_id,
    )
    .execute(connection)
    .await?;
    Ok(deletion.rows_affected() as usize)
}
