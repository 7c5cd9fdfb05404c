pub mod hasher;
pub mod queries;
pub mod verification;
