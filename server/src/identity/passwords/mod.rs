mod argon2id;
pub mod hasher;
pub mod queries;
pub mod routes;
pub mod verification;
