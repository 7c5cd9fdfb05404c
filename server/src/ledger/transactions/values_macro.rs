/// Declares every type and SQL fragment that lists a transaction's values.
///
/// The requests repeat the fields instead of using `#[serde(flatten)]`, whose errors do not name
/// the invalid field. An update keeps an absent value, and clears an optional one that is `null`.
/// A list is stored as `jsonb`, and is empty by default.
macro_rules! declare_transaction_values {
    (
        required { $($(#[schema $schema:tt])? $(#[sqlx $sqlx:tt])? $name:ident: $type:ty,)* }
        optional { $($(#[schema $optional_schema:tt])? $optional_name:ident: $optional_type:ty,)* }
        lists { $($list_name:ident: $element_type:ty,)* }
    ) => {
        #[derive(PartialEq, Serialize, Deserialize, ToSchema, FromRow)]
        pub struct TransactionValues {
            $(
                $(#[sqlx $sqlx])?
                pub $name: $type,
            )*
            $(
                #[schema(required)]
                pub $optional_name: Option<$optional_type>,
            )*
            $(
                #[serde(default)]
                #[schema(required)]
                #[sqlx(json)]
                pub $list_name: Vec<$element_type>,
            )*
        }

        #[derive(Deserialize, ToSchema)]
        pub struct CreateTransactionRequest {
            /// Chosen by the client. A repeat by the same user returns the existing transaction.
            pub client_id: Uuid,
            $(
                $(#[schema $schema])?
                $name: $type,
            )*
            $(
                $(#[schema $optional_schema])?
                $optional_name: Option<$optional_type>,
            )*
            $(
                #[serde(default)]
                $list_name: Vec<$element_type>,
            )*
            /// Must be the school's current currency.
            pub currency: String,
            /// The exponent that `amount_minor` assumes. Must be the school's current one.
            #[schema(nullable = false)]
            pub currency_exponent: Option<i16>,
            #[serde(default)]
            pub is_draft: bool,
        }

        #[derive(Deserialize, ToSchema)]
        pub struct UpdateTransactionRequest {
            $(
                #[schema(nullable = false)]
                $(#[schema $schema])?
                $name: Option<$type>,
            )*
            $(
                #[serde(default, deserialize_with = "deserialize_nullable")]
                $(#[schema $optional_schema])?
                $optional_name: Option<Option<$optional_type>>,
            )*
            $(
                #[schema(nullable = false)]
                $list_name: Option<Vec<$element_type>>,
            )*
            /// Any other current status returns 409.
            #[schema(nullable = false)]
            pub expected_status: Option<TransactionStatus>,
            /// Any other current values return 409.
            #[schema(nullable = false)]
            pub expected_values: Option<TransactionValues>,
        }

        #[derive(Deserialize, ToSchema)]
        pub struct CorrectTransactionRequest {
            /// The replacement's `client_id`. A repeat by the same user returns the replacement.
            pub client_id: Uuid,
            /// Any other current version returns 409.
            pub expected_version: i32,
            #[schema(min_length = 1, max_length = 500)]
            pub reason: String,
            $(
                #[schema(nullable = false)]
                $(#[schema $schema])?
                pub $name: Option<$type>,
            )*
            $(
                #[serde(default, deserialize_with = "deserialize_nullable")]
                $(#[schema $optional_schema])?
                pub $optional_name: Option<Option<$optional_type>>,
            )*
            $(
                #[schema(nullable = false)]
                pub $list_name: Option<Vec<$element_type>>,
            )*
        }

        impl CorrectTransactionRequest {
            pub fn into_update(self) -> UpdateTransactionRequest {
                UpdateTransactionRequest {
                    $($name: self.$name,)*
                    $($optional_name: self.$optional_name,)*
                    $($list_name: self.$list_name,)*
                    expected_status: None,
                    expected_values: None,
                }
            }
        }

        impl CreateTransactionRequest {
            pub fn into_values(self) -> TransactionValues {
                TransactionValues {
                    $($name: self.$name,)*
                    $($optional_name: self.$optional_name,)*
                    $($list_name: self.$list_name,)*
                }
            }
        }

        impl UpdateTransactionRequest {
            pub fn into_values(self, current: &TransactionValues) -> TransactionValues {
                TransactionValues {
                    $($name: self.$name.unwrap_or(current.$name),)*
                    $($optional_name: self.$optional_name.unwrap_or(current.$optional_name.clone()),)*
                    $($list_name: self.$list_name.unwrap_or(current.$list_name.clone()),)*
                }
            }
        }

        impl TransactionValues {
            pub fn list_changes(&self, updated: &Self) -> Vec<FieldChange> {
                let changes = [
                    $(FieldChange::new(stringify!($name), &self.$name, &updated.$name),)*
                    $(FieldChange::new(stringify!($optional_name), &self.$optional_name, &updated.$optional_name),)*
                    $(FieldChange::new(stringify!($list_name), &self.$list_name, &updated.$list_name),)*
                ];
                changes.into_iter().filter(|change| change.from != change.to).collect()
            }

            /// Returns the column names, separated by commas.
            pub fn format_columns() -> String {
                stringify!($($name),*, $($optional_name),*, $($list_name),*).replace("r#", "")
            }

            /// Binds the values, separated by commas, in the order of `format_columns`.
            pub fn push_binds(&self, query: &mut QueryBuilder<Postgres>) {
                let mut binds = query.separated(", ");
                $(binds.push_bind(&self.$name);)*
                $(binds.push_bind(&self.$optional_name);)*
                $(binds.push_bind(sqlx::types::Json(&self.$list_name));)*
            }
        }
    };
}

pub(super) use declare_transaction_values;
