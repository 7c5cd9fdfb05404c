//! A workbook of the students, with what each owes.

use axum::extract::State;
use axum::http::header;
use axum::response::{IntoResponse, Response};
use chrono::NaiveDate;
use rust_xlsxwriter::{Workbook, Worksheet, XlsxError};
use utoipa_axum::{router::OpenApiRouter, routes};

use super::heading::format_date;
use super::models::ExportFormat;
use super::table::{Cell, Column};
use super::table_sheet::TableSheet;
use super::workbook_formats::set_print_layout;
use crate::error::{ApiError, ApiResult};
use crate::identity::AdminUser;
use crate::ledger::settings::models::Settings;
use crate::ledger::settings::queries::load_settings;
use crate::ledger::students::enrollments::models::Enrollment;
use crate::ledger::students::models::Student;
use crate::ledger::students::queries::list_students;
use crate::state::AppState;

const COLUMNS: [Column; 9] = [
    Column::left("Name", 28),
    Column::left("Subject", 20),
    Column::left("Teacher", 22),
    Column::right("Amount owed", 17),
    Column::right("Waiting for approval", 23),
    Column::right("To collect", 14),
    Column::left("Currency", 12),
    Column::left("Status", 11),
    Column::left("Note", 44),
];

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(export_students))
}

/// Exports every student with their balance.
#[utoipa::path(
    get,
    path = "/exports/students",
    tag = "exports",
    security(("bearer" = ["admin"])),
    responses((
        status = OK,
        description = "The file",
        content_type = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    )),
)]
async fn export_students(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
) -> ApiResult<Response> {
    let mut connection = state.get_pool().acquire().await?;
    let settings = load_settings(&mut *connection).await?;
    let students = list_students(&mut connection, &admin, None, state.clock.now()).await?;
    let today = settings.get_today(state.clock.now());
    let writer = tokio::task::spawn_blocking(move || {
        let mut workbook = Workbook::new();
        workbook.push_worksheet(build_sheet(&students, &settings, today)?);
        workbook.save_to_buffer()
    });
    let content = writer.await.map_err(ApiError::internal)??;
    let headers = [
        (header::CONTENT_TYPE, ExportFormat::Xlsx.get_mime()),
        (
            header::CONTENT_DISPOSITION,
            "attachment; filename=\"students.xlsx\"",
        ),
    ];
    Ok((headers, content).into_response())
}

fn build_sheet(
    students: &[Student],
    settings: &Settings,
    today: NaiveDate,
) -> Result<Worksheet, XlsxError> {
    let exponent = settings.currency_exponent;
    let mut table = TableSheet::from_worksheet(Worksheet::new(), "Students", &COLUMNS)?;
    for student in students {
        let balance_minor = student.balance_minor.unwrap_or_default();
        let pending_minor = student.pending_minor.unwrap_or_default();
        let to_collect_minor = (balance_minor - pending_minor).max(0);
        let status = if student.archived {
            "Archived"
        } else {
            "Active"
        };
        table.add_row([
            Cell::from_text(&student.name),
            Cell::from_text(join_distinct(student, |item| &item.subject)),
            Cell::from_text(join_distinct(student, |item| &item.teacher_name)),
            Cell::from_amount(balance_minor, exponent),
            Cell::from_amount(pending_minor, exponent),
            Cell::from_amount(to_collect_minor, exponent),
            Cell::from_text(&settings.currency),
            Cell::from_text(status),
            Cell::from_text(student.note.as_deref().unwrap_or_default()),
        ])?;
    }
    let mut sheet = table.into_filterable_worksheet()?;
    set_print_layout(&mut sheet, &settings.school_name, &format_date(today));
    Ok(sheet)
}

fn join_distinct(student: &Student, get_text: fn(&Enrollment) -> &Option<String>) -> String {
    let mut texts: Vec<&str> = student
        .enrollments
        .iter()
        .filter_map(|enrollment| get_text(enrollment).as_deref())
        .collect();
    texts.sort_unstable();
    texts.dedup();
    texts.join(", ")
}
