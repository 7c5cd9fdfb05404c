use serde::{Deserialize, Deserializer};

/// With `#[serde(default)]`, distinguishes an absent field (`None`) from `null` (`Some(None)`).
pub fn deserialize_nullable<'de, D, T>(deserializer: D) -> Result<Option<Option<T>>, D::Error>
where
    D: Deserializer<'de>,
    T: Deserialize<'de>,
{
    Option::deserialize(deserializer).map(Some)
}
