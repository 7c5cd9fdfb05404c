use std::fmt::{self, Display};
use std::sync::LazyLock;

use axum::http::Method;
use ledgerline_server::openapi::build_document;
use serde_json::{Value, json};

static DOCUMENT: LazyLock<Value> = LazyLock::new(|| json!(build_document()));

#[derive(Debug, PartialEq)]
pub enum Access {
    Public,
    SignedIn,
    Admin,
}

pub struct Operation {
    pub method: Method,
    pub path: &'static str,
    definition: &'static Value,
}

pub fn list_operations() -> Vec<Operation> {
    let mut operations = Vec::new();
    for (path, definitions) in DOCUMENT["paths"].as_object().unwrap() {
        for (method, definition) in definitions.as_object().unwrap() {
            let method = method.to_uppercase().parse().unwrap();
            operations.push(Operation {
                method,
                path,
                definition,
            });
        }
    }
    operations
}

/// Follows references, and takes the first non-null alternative of a union.
pub fn resolve_schema(schema: &'static Value) -> &'static Value {
    if let Some(reference) = schema["$ref"].as_str() {
        return resolve_schema(DOCUMENT.pointer(reference.trim_start_matches('#')).unwrap());
    }
    let mut alternatives = schema["oneOf"].as_array().into_iter().flatten();
    alternatives
        .find(|alternative| alternative["type"] != "null")
        .map_or(schema, resolve_schema)
}

impl Operation {
    pub fn get_access(&self) -> Access {
        match &self.definition["security"] {
            Value::Null => Access::SignedIn,
            security if *security == json!([{}]) => Access::Public,
            security if *security == json!([{"bearer": ["admin"]}]) => Access::Admin,
            security => panic!("{self} declares unknown security {security}"),
        }
    }

    /// `location` is `path`, `query` or `header`.
    pub fn list_parameters(&self, location: &str) -> Vec<&'static Value> {
        let parameters = self.definition["parameters"]
            .as_array()
            .into_iter()
            .flatten();
        parameters
            .filter(|parameter| parameter["in"] == location)
            .collect()
    }

    pub fn has_tag(&self) -> bool {
        self.definition["tags"][0].is_string()
    }

    pub fn has_body(&self) -> bool {
        self.definition["requestBody"].is_object()
    }

    /// The names and schemas of the JSON body's fields.
    pub fn list_body_fields(&self) -> Vec<(&'static String, &'static Value)> {
        let schema = &self.definition["requestBody"]["content"]["application/json"]["schema"];
        let properties = resolve_schema(schema)["properties"].as_object();
        properties.into_iter().flatten().collect()
    }
}

impl Display for Operation {
    fn fmt(&self, formatter: &mut fmt::Formatter) -> fmt::Result {
        write!(formatter, "{} {}", self.method, self.path)
    }
}
