use std::collections::HashMap;

use chrono::{DateTime, Utc};
use sqlx::{FromRow, PgConnection, QueryBuilder};
use uuid::Uuid;

use super::enrollments::models::Enrollment;
use super::enrollments::queries::list_current_enrollments;
use super::models::{LockedStudent, Student};
use super::unsubmitted::{UnsubmittedPayment, load_unsubmitted_payments};
use crate::identity::CurrentUser;
use crate::ledger::month::Month;
use crate::ledger::settings::models::Settings;
use crate::ledger::settings::queries::load_settings;

#[derive(FromRow)]
struct StudentRow {
    id: Uuid,
    version: i32,
    name: String,
    note: Option<String>,
    archived: bool,
    balance_minor: i64,
    pending_minor: i64,
}

/// Lists students by name, as `user` may see them.
///
/// Without `ids`, staff get an archived student only if they teach them or allocated to them.
pub async fn list_students(
    connection: &mut PgConnection,
    user: &CurrentUser,
    ids: Option<&[Uuid]>,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<Student>> {
    if ids.is_some_and(<[Uuid]>::is_empty) {
        return Ok(Vec::new());
    }
    let settings = load_settings(&mut *connection).await?;
    let current_month = settings.get_current_month(now);
    // The versions are read first, so a concurrent change is announced with a higher one.
    let rows = list_rows(connection, user, ids, &settings, current_month).await?;
    let mut enrollments: HashMap<Uuid, Vec<Enrollment>> = HashMap::new();
    for enrollment in list_current_enrollments(connection, ids, current_month).await? {
        let student_enrollments = enrollments.entry(enrollment.student_id).or_default();
        student_enrollments.push(enrollment);
    }
    let mut payments = load_unsubmitted_payments(connection, user.id, &settings.currency).await?;
    let students = rows.into_iter().map(|row| {
        let student_enrollments = enrollments.remove(&row.id).unwrap_or_default();
        let payment = payments.remove(&row.id);
        build_student(user, row, student_enrollments, payment)
    });
    Ok(students.collect())
}

async fn list_rows(
    connection: &mut PgConnection,
    user: &CurrentUser,
    ids: Option<&[Uuid]>,
    settings: &Settings,
    current_month: Month,
) -> sqlx::Result<Vec<StudentRow>> {
    let mut query = QueryBuilder::new(
        "SELECT id, version, name, note, archived, balance_minor, pending_minor
        FROM students, get_student_balance(id, ",
    );
    query.push_bind(current_month).push(", ");
    query.push_bind(&settings.currency).push(", ");
    query.push_bind(&settings.fee_free_months).push(")");
    if let Some(ids) = ids {
        // The subquery hides the length of `ids`, so that PostgreSQL reuses one plan.
        query.push(" WHERE id = ANY((SELECT ").push_bind(ids);
        query.push(")::uuid[])");
    } else if !user.is_admin() {
        query.push(" WHERE NOT archived OR id IN (");
        query.push("SELECT student_id FROM allocations WHERE created_by = ");
        query.push_bind(user.id);
        query.push(" UNION ALL SELECT student_id FROM enrollments WHERE teacher_id = ");
        query.push_bind(user.id).push(" AND last_month >= ");
        query.push_bind(current_month).push(")");
    }
    query.push(" ORDER BY search_text, id");
    query.build_query_as().fetch_all(connection).await
}

/// The only constructor of `Student`, so that no response can skip the access rule.
fn build_student(
    user: &CurrentUser,
    row: StudentRow,
    mut enrollments: Vec<Enrollment>,
    unsubmitted_payment: Option<UnsubmittedPayment>,
) -> Student {
    let can_read_amounts = user.is_admin()
        || enrollments
            .iter()
            .any(|enrollment| enrollment.teacher_id == Some(user.id));
    if !can_read_amounts {
        for enrollment in &mut enrollments {
            enrollment.fee_minor = None;
        }
    }
    Student {
        id: row.id,
        version: row.version,
        name: row.name,
        note: row.note.filter(|_| user.is_admin()),
        archived: row.archived,
        enrollments,
        balance_minor: can_read_amounts.then_some(row.balance_minor),
        pending_minor: can_read_amounts.then_some(row.pending_minor),
        unsubmitted_payment,
    }
}

pub async fn lock_student(
    connection: &mut PgConnection,
    id: Uuid,
) -> sqlx::Result<Option<LockedStudent>> {
    sqlx::query_as!(
        LockedStudent,
        "SELECT name, note, archived FROM students WHERE id = $1 FOR NO KEY UPDATE",
        id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn save_student(
    connection: &mut PgConnection,
    id: Uuid,
    student: &LockedStudent,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE students SET name = $2, note = $3, archived = $4 WHERE id = $1",
        id,
        student.name,
        student.note,
        student.archived,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns one of `ids` that no student has.
pub async fn find_unknown_id(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        r#"SELECT requested_id AS "id!" FROM unnest($1::uuid[]) AS requested_id
        WHERE NOT EXISTS (SELECT FROM students WHERE id = requested_id)
        LIMIT 1"#,
        ids,
    )
    .fetch_optional(connection)
    .await
}

pub async fn load_student_names(
    connection: &mut PgConnection,
) -> sqlx::Result<HashMap<Uuid, String>> {
    let rows = sqlx::query!("SELECT id, name FROM students")
        .fetch_all(connection)
        .await?;
    Ok(rows.into_iter().map(|row| (row.id, row.name)).collect())
}
