use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::ledger::transactions::models::TransactionType;

#[derive(Clone, Copy, Default, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "category_icon", rename_all = "snake_case")]
pub enum CategoryIcon {
    MusicNote,
    PersonAdd,
    Guitar,
    Ticket,
    Cash,
    Building,
    Payroll,
    Megaphone,
    Bolt,
    Piano,
    Wrench,
    Book,
    #[default]
    Dots,
    Violin,
    Microphone,
    Gift,
    Certificate,
    Car,
    Food,
    Laptop,
    Shield,
    Broom,
    Bank,
    Phone,
}

#[derive(Clone, Copy, Default, PartialEq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "category_color", rename_all = "snake_case")]
pub enum CategoryColor {
    Green,
    Blue,
    Teal,
    Amber,
    Violet,
    Pink,
    Sky,
    Orange,
    Indigo,
    #[default]
    Gray,
}

#[derive(Serialize, ToSchema)]
pub struct Category {
    pub id: Uuid,
    pub name: String,
    pub r#type: TransactionType,
    pub icon: CategoryIcon,
    pub color: CategoryColor,
    pub archived: bool,
    pub sort: i32,
    /// Whether the app offers allocations to students. Always `false` for an expense category.
    pub is_student_fee: bool,
}

#[derive(Deserialize, ToSchema)]
pub struct CreateCategoryRequest {
    #[schema(min_length = 1, max_length = 40)]
    pub name: String,
    pub r#type: TransactionType,
    #[serde(default)]
    pub icon: CategoryIcon,
    #[serde(default)]
    pub color: CategoryColor,
    #[serde(default)]
    pub is_student_fee: bool,
}

/// Changing a field whose value is not `expected_<field>` returns 409 `stale_state`.
#[derive(Deserialize, ToSchema)]
pub struct UpdateCategoryRequest {
    #[schema(nullable = false, min_length = 1, max_length = 40)]
    pub name: Option<String>,
    #[schema(nullable = false)]
    pub icon: Option<CategoryIcon>,
    #[schema(nullable = false)]
    pub color: Option<CategoryColor>,
    #[schema(nullable = false)]
    pub archived: Option<bool>,
    #[schema(nullable = false)]
    pub is_student_fee: Option<bool>,
    #[schema(nullable = false)]
    pub expected_name: Option<String>,
    #[schema(nullable = false)]
    pub expected_icon: Option<CategoryIcon>,
    #[schema(nullable = false)]
    pub expected_color: Option<CategoryColor>,
}

#[derive(Deserialize, ToSchema)]
pub struct ReorderCategoriesRequest {
    /// Categories of one type, in their new order. That type's other categories follow them.
    pub category_ids: Vec<Uuid>,
    /// The same ids, in the order that the client read.
    #[schema(nullable = false)]
    pub expected_category_ids: Option<Vec<Uuid>>,
}
