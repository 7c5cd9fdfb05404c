//! Imports of students.

mod headings;
mod queries;
mod rows;
mod students;

use std::collections::BTreeMap;
use std::sync::Arc;

use chrono::{Datelike, Days, Months, NaiveDate};
use itertools::Itertools;
use sqlx::PgConnection;
use uuid::Uuid;

use self::students::{RosterStudent, group_rows};
use super::answers::FeeStart;
use super::context::{Findings, ImportContext};
use super::models::{ImportStudent, ImportTeacher, RosterSummary};
use super::preview::MAX_LISTED_COUNT;
use super::queries::normalize_texts;
use super::questions::{ImportQuestion, QuestionCode, QuestionOption};
use super::skipped_rows::SkipReason;
use crate::error::{ApiError, ApiResult};
use crate::ledger::month::Month;
use crate::ledger::settings::queries::lock_settings_for_update;
use crate::ledger::students::adjustments::models::AdjustmentValues;
use crate::ledger::students::creation::{NewStudent, check_student_limit, create_students};
use crate::ledger::students::enrollments::models::EnrollmentValues;
use crate::live::{self, Audience, Change};

const ADJUSTMENT_REASON: &str = "Opening balance";

#[derive(Hash)]
pub struct RosterPlan {
    students: Vec<RosterStudent>,
    teacher_ids_by_name: BTreeMap<String, Option<Uuid>>,
    first_due_date: NaiveDate,
}

impl RosterPlan {
    pub async fn build(
        connection: &mut PgConnection,
        context: &Arc<ImportContext>,
    ) -> ApiResult<(Self, Findings)> {
        let task_context = Arc::clone(context);
        let task = tokio::task::spawn_blocking(move || {
            let mut findings = Findings::default();
            (rows::parse_students(&task_context, &mut findings), findings)
        });
        let (rows, mut findings) = task.await.map_err(ApiError::internal)?;
        let names = rows.iter().map(|row| row.name.as_str()).collect_vec();
        let normalized_names = normalize_texts(connection, &names).await?;
        let students = group_rows(context, rows, normalized_names, &mut findings);
        let students = select_new_students(connection, students, &mut findings).await?;
        findings
            .questions
            .extend(build_fee_start_question(context, &students));

        let teacher_names = students
            .iter()
            .flat_map(|student| &student.rows)
            .filter_map(|row| row.teacher_name.clone())
            .unique()
            .collect_vec();
        let teacher_ids = queries::find_teacher_ids(connection, &teacher_names).await?;
        let fee_start = context.answers.fee_start.unwrap_or(FeeStart::ThisMonth);
        let plan = Self {
            students,
            teacher_ids_by_name: teacher_names.into_iter().zip(teacher_ids).collect(),
            first_due_date: get_first_due_date(context.today, fee_start),
        };
        Ok((plan, findings))
    }

    pub fn count_students(&self) -> usize {
        self.students.len()
    }

    pub fn build_summary(&self, context: &ImportContext) -> RosterSummary {
        let row_counts = self
            .students
            .iter()
            .flat_map(|student| &student.rows)
            .filter_map(|row| row.teacher_name.as_ref())
            .counts();
        let teachers = self
            .teacher_ids_by_name
            .iter()
            .map(|(name, &user_id)| ImportTeacher {
                name: name.clone(),
                user_id,
                row_count: row_counts[name],
            });
        let get_balance = |student: &ImportStudent| {
            student
                .owed_minor
                .unwrap_or(self.get_due_fee(context, student))
        };
        let students = self
            .students
            .iter()
            .map(RosterStudent::merge_rows)
            .collect_vec();
        RosterSummary {
            first_month: Month::from_date(self.first_due_date),
            fee_minor: students.iter().map(|student| student.fee_minor).sum(),
            owed_minor: students
                .iter()
                .map(|student| get_balance(student).max(0))
                .sum(),
            teachers: teachers
                .sorted_by_key(|teacher| teacher.user_id.is_some())
                .take(MAX_LISTED_COUNT)
                .collect(),
            students: students.into_iter().take(MAX_LISTED_COUNT).collect(),
        }
    }

    pub async fn commit_students(
        &self,
        connection: &mut PgConnection,
        context: &ImportContext,
        import_id: Uuid,
    ) -> ApiResult<()> {
        let students = self
            .students
            .iter()
            .map(|student| self.build_student(context, student))
            .collect_vec();
        create_students(connection, &context.settings.currency, &students).await?;
        let ids = students.iter().map(|student| student.id).collect_vec();
        Ok(queries::mark_students(connection, import_id, &ids).await?)
    }

    fn get_due_fee(&self, context: &ImportContext, student: &ImportStudent) -> i64 {
        let is_fee_free = context
            .settings
            .fee_free_months
            .contains(&Month::from_date(self.first_due_date));
        if self.first_due_date <= context.today && !is_fee_free {
            student.fee_minor
        } else {
            0
        }
    }

    fn build_enrollment(&self, row: &ImportStudent) -> Option<EnrollmentValues> {
        let teacher_id = row
            .teacher_name
            .as_ref()
            .and_then(|name| self.teacher_ids_by_name[name]);
        let is_enrolled = row.fee_minor > 0 || row.subject.is_some() || teacher_id.is_some();
        is_enrolled.then(|| EnrollmentValues {
            subject: row.subject.clone(),
            teacher_id,
            fee_minor: row.fee_minor,
            interval_months: 1,
            first_month: Month::from_date(self.first_due_date),
            last_month: None,
        })
    }

    fn build_student(&self, context: &ImportContext, student: &RosterStudent) -> NewStudent {
        let enrollments = student
            .rows
            .iter()
            .filter_map(|row| self.build_enrollment(row));
        let merged_row = student.merge_rows();
        // The amount owed is today's balance, which includes a fee that is already due.
        let adjustment = merged_row
            .owed_minor
            .map(|owed_minor| owed_minor - self.get_due_fee(context, &merged_row))
            .filter(|&amount_minor| amount_minor != 0)
            .map(|amount_minor| AdjustmentValues {
                date: context.today,
                amount_minor,
                reason: ADJUSTMENT_REASON.to_owned(),
            });
        NewStudent {
            id: Uuid::new_v4(),
            name: merged_row.name,
            note: merged_row.note,
            enrollments: enrollments.collect(),
            adjustments: Vec::from_iter(adjustment),
        }
    }
}

/// Removes the import's students who have no payments, and returns their number.
pub async fn undo_students(connection: &mut PgConnection, import_id: Uuid) -> sqlx::Result<usize> {
    // A payment's foreign keys lock its students in allocation order, not in id order. This lock
    // waits for every payment in progress, so that the two cannot deadlock.
    lock_settings_for_update(connection).await?;
    let removed_count = queries::delete_students(connection, import_id).await?;
    live::notify(
        connection,
        Change::from_students(Audience::AllUsers, Vec::new()),
    )
    .await?;
    Ok(removed_count)
}

/// Each existing student accounts for one of `students` with their name.
async fn select_new_students(
    connection: &mut PgConnection,
    students: Vec<RosterStudent>,
    findings: &mut Findings,
) -> ApiResult<Vec<RosterStudent>> {
    let existing_names = queries::list_normalized_names(connection).await?;
    let mut unmatched_counts = existing_names.iter().counts();
    let mut new_students = Vec::new();
    for student in students {
        match unmatched_counts.get_mut(&student.normalized_name) {
            Some(count @ 1..) => {
                *count -= 1;
                for row in &student.rows {
                    findings.skip_row(row.row_index, SkipReason::Duplicate);
                }
            }
            _ => new_students.push(student),
        }
    }
    check_student_limit((existing_names.len() + new_students.len()) as i64)?;
    Ok(new_students)
}

fn build_fee_start_question(
    context: &ImportContext,
    students: &[RosterStudent],
) -> Option<ImportQuestion> {
    let row_count = students
        .iter()
        .flat_map(|student| &student.rows)
        .filter(|row| row.fee_minor > 0)
        .count();
    let options = [FeeStart::ThisMonth, FeeStart::NextMonth].map(|start| QuestionOption {
        date: Some(get_first_due_date(context.today, start)),
        ..QuestionOption::new(start)
    });
    let question = ImportQuestion::new(QuestionCode::FeeStart, context.answers.fee_start);
    (row_count > 0).then(|| question.with_row_count(row_count).with_options(options))
}

fn get_first_due_date(today: NaiveDate, fee_start: FeeStart) -> NaiveDate {
    let month_start = today - Days::new(today.day0().into());
    match fee_start {
        FeeStart::ThisMonth => month_start,
        FeeStart::NextMonth => month_start + Months::new(1),
    }
}
