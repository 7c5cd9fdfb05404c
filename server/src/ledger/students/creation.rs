use sqlx::PgConnection;
use uuid::Uuid;

use super::adjustments::models::AdjustmentValues;
use super::adjustments::queries::insert_adjustments;
use super::enrollments::models::EnrollmentValues;
use super::enrollments::queries::insert_enrollments;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::live::{self, Audience, Change, RecordVersion};
use crate::validation::{parse_name, parse_optional_text};

pub const MAX_STUDENT_COUNT: i64 = 5000;
const MAX_NAME_LENGTH: usize = 80;
const MAX_NOTE_LENGTH: usize = 500;

/// A student whose values have been validated.
pub struct NewStudent {
    pub id: Uuid,
    pub name: String,
    pub note: Option<String>,
    pub enrollments: Vec<EnrollmentValues>,
    pub adjustments: Vec<AdjustmentValues>,
}

pub fn parse_student_name(name: &str) -> ApiResult<String> {
    parse_name("name", name, MAX_NAME_LENGTH)
}

pub fn parse_student_note(note: Option<&str>) -> ApiResult<Option<String>> {
    parse_optional_text("note", note, MAX_NOTE_LENGTH)
}

/// Inserts `students` with a constant number of statements, and notifies live clients.
///
/// The caller holds `lock_settings_for_share`, which returned `currency`, and rolls back on an error.
pub async fn create_students(
    connection: &mut PgConnection,
    currency: &str,
    students: &[NewStudent],
) -> ApiResult<()> {
    insert_students(connection, students).await?;
    check_student_count(connection).await?;

    let mut enrollments = Vec::new();
    let mut adjustments = Vec::new();
    let mut records = Vec::new();
    for student in students {
        let id = student.id;
        enrollments.extend(student.enrollments.iter().map(|values| (id, values)));
        adjustments.extend(student.adjustments.iter().map(|values| (id, values)));
        records.push(RecordVersion { id, version: 1 });
    }
    insert_enrollments(connection, currency, &enrollments).await?;
    insert_adjustments(connection, currency, &adjustments).await?;
    live::notify(
        connection,
        Change::from_students(Audience::AllUsers, records),
    )
    .await?;
    Ok(())
}

async fn insert_students(
    connection: &mut PgConnection,
    students: &[NewStudent],
) -> sqlx::Result<()> {
    let (ids, names, notes): (Vec<_>, Vec<_>, Vec<_>) = students
        .iter()
        .map(|student| (student.id, student.name.as_str(), student.note.as_deref()))
        .collect();
    sqlx::query!(
        "INSERT INTO students (id, name, note) SELECT * FROM unnest($1::uuid[], $2::text[], $3::text[])",
        &ids,
        names as _,
        notes as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn check_student_count(connection: &mut PgConnection) -> ApiResult<()> {
    // Serializes the counts of concurrent creations. A table lock would also block payments.
    sqlx::query!("SELECT FROM pg_advisory_xact_lock('students'::regclass::bigint)")
        .execute(&mut *connection)
        .await?;
    let student_count = sqlx::query_scalar!(r#"SELECT count(*) AS "count!" FROM students"#)
        .fetch_one(connection)
        .await?;
    check_student_limit(student_count)
}

pub fn check_student_limit(student_count: i64) -> ApiResult<()> {
    if student_count <= MAX_STUDENT_COUNT {
        return Ok(());
    }
    let message = format!("a school can have at most {MAX_STUDENT_COUNT} students");
    Err(ApiError::validation(
        ErrorCode::TooManyStudents,
        "name",
        message,
    ))
}
