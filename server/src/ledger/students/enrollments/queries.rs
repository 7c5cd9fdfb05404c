use sqlx::{PgConnection, Postgres, QueryBuilder};
use uuid::Uuid;

use super::models::{Enrollment, EnrollmentValues};
use crate::ledger::month::Month;

fn build_select_query() -> QueryBuilder<Postgres> {
    QueryBuilder::new(
        "SELECT enrollments.id, student_id, subject, teacher_id, display_name AS teacher_name,
            fee_minor, currency, exponent AS currency_exponent, interval_months, first_month,
            last_month
        FROM enrollments
        JOIN currencies ON code = currency
        LEFT JOIN users ON users.id = teacher_id",
    )
}

/// Lists the running and the future enrollments of `student_ids`, or of all students.
pub async fn list_current_enrollments(
    connection: &mut PgConnection,
    student_ids: Option<&[Uuid]>,
    current_month: Month,
) -> sqlx::Result<Vec<Enrollment>> {
    let mut query = build_select_query();
    query.push(" WHERE (last_month IS NULL OR last_month >= ");
    query.push_bind(current_month).push(")");
    if let Some(ids) = student_ids {
        query
            .push(" AND student_id = ANY(")
            .push_bind(ids)
            .push(")");
    }
    query.push(r#" ORDER BY first_month, subject COLLATE "C", enrollments.id"#);
    query.build_query_as().fetch_all(connection).await
}

pub async fn list_ended_enrollments(
    connection: &mut PgConnection,
    student_id: Uuid,
    current_month: Month,
) -> sqlx::Result<Vec<Enrollment>> {
    let mut query = build_select_query();
    query.push(" WHERE student_id = ").push_bind(student_id);
    query.push(" AND last_month < ").push_bind(current_month);
    query.push(" ORDER BY last_month DESC, enrollments.id");
    query.build_query_as().fetch_all(connection).await
}

pub async fn find_enrollment_values(
    connection: &mut PgConnection,
    student_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<EnrollmentValues>> {
    sqlx::query_as!(
        EnrollmentValues,
        r#"SELECT subject, teacher_id, fee_minor, interval_months,
            first_month AS "first_month: _", last_month AS "last_month: _"
        FROM enrollments
        WHERE student_id = $1 AND id = $2"#,
        student_id,
        id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn load_enrollment_currency(
    connection: &mut PgConnection,
    id: Uuid,
) -> sqlx::Result<String> {
    sqlx::query_scalar!("SELECT currency FROM enrollments WHERE id = $1", id)
        .fetch_one(connection)
        .await
}

/// Inserts each pair of a student's id and an enrollment.
pub async fn insert_enrollments(
    connection: &mut PgConnection,
    currency: &str,
    enrollments: &[(Uuid, &EnrollmentValues)],
) -> sqlx::Result<()> {
    if enrollments.is_empty() {
        return Ok(());
    }
    let mut query = QueryBuilder::new(
        "INSERT INTO enrollments (
            student_id, currency, subject, teacher_id, fee_minor, interval_months, first_month,
            last_month
        ) ",
    );
    query.push_values(enrollments, |mut row, (student_id, values)| {
        row.push_bind(student_id)
            .push_bind(currency)
            .push_bind(&values.subject)
            .push_bind(values.teacher_id)
            .push_bind(values.fee_minor)
            .push_bind(values.interval_months)
            .push_bind(values.first_month)
            .push_bind(values.last_month);
    });
    query.build().persistent(false).execute(connection).await?;
    Ok(())
}

pub async fn save_enrollment(
    connection: &mut PgConnection,
    id: Uuid,
    values: &EnrollmentValues,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE enrollments
        SET subject = $2, teacher_id = $3, fee_minor = $4, interval_months = $5, first_month = $6,
            last_month = $7
        WHERE id = $1",
        id,
        values.subject,
        values.teacher_id,
        values.fee_minor,
        values.interval_months,
        values.first_month as _,
        values.last_month as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_enrollment(
    connection: &mut PgConnection,
    student_id: Uuid,
    id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM enrollments WHERE student_id = $1 AND id = $2",
        student_id,
        id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Ends running enrollments with `current_month` and deletes future ones, of one student or of all.
pub async fn end_enrollments(
    connection: &mut PgConnection,
    student_id: Option<Uuid>,
    current_month: Month,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH deleted AS (
            DELETE FROM enrollments WHERE student_id = coalesce($1, student_id) AND first_month > $2
        )
        UPDATE enrollments SET last_month = $2
        WHERE student_id = coalesce($1, student_id) AND first_month <= $2
            AND (last_month IS NULL OR last_month > $2)",
        student_id,
        current_month as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn is_existing_user(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM users WHERE id = $1) AS "exists!""#,
        id
    )
    .fetch_one(connection)
    .await
}
