//! Increments the versions of changed students, and names them to live clients.

use std::collections::HashMap;

use sqlx::PgConnection;
use uuid::Uuid;

use crate::live::{self, Audience, Change, RecordVersion};

struct ChangedStudent {
    id: Uuid,
    version: i32,
    /// The student's teachers, and the users whose `unsubmitted_payment` a review can change.
    staff_ids: Vec<Uuid>,
}

impl ChangedStudent {
    fn to_record(&self) -> RecordVersion {
        RecordVersion {
            id: self.id,
            version: self.version,
        }
    }
}

/// Announces a change to the names or the enrollments of the students `ids`, which every user sees.
pub async fn publish_students(connection: &mut PgConnection, ids: &[Uuid]) -> sqlx::Result<()> {
    let students = increment_versions(connection, ids).await?;
    let records = students.iter().map(ChangedStudent::to_record).collect();
    live::notify(
        connection,
        Change::from_students(Audience::AllUsers, records),
    )
    .await
}

/// Announces a change to the balances of the students `ids` to the admins and their teachers.
pub async fn publish_balances(connection: &mut PgConnection, ids: &[Uuid]) -> sqlx::Result<()> {
    if ids.is_empty() {
        return Ok(());
    }
    let mut records_by_audience: HashMap<Audience, Vec<RecordVersion>> = HashMap::new();
    for student in increment_versions(connection, ids).await? {
        let staff = student.staff_ids.iter().copied().map(Audience::StaffMember);
        for audience in staff.chain([Audience::Admins]) {
            let records = records_by_audience.entry(audience).or_default();
            records.push(student.to_record());
        }
    }
    for (audience, records) in records_by_audience {
        live::notify(connection, Change::from_students(audience, records)).await?;
    }
    Ok(())
}

/// Locks the rows in id order, so that overlapping writes cannot deadlock.
async fn increment_versions(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> sqlx::Result<Vec<ChangedStudent>> {
    sqlx::query_as!(
        ChangedStudent,
        r#"UPDATE students SET version = version + 1
        WHERE id = ANY(ARRAY(SELECT id FROM students WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE))
        RETURNING id, version, ARRAY(
            SELECT teacher_id FROM enrollments
            WHERE student_id = students.id AND teacher_id IS NOT NULL
            UNION
            SELECT created_by FROM allocations WHERE student_id = students.id AND status = 'rejected'
        ) AS "staff_ids!""#,
        ids,
    )
    .fetch_all(connection)
    .await
}
