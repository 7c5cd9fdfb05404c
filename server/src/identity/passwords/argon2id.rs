//! Argon2id hashes in the standard PHC string format, computed in the caller's memory.
//!
//! The crate's `hash_password` and `verify_password` allocate 19 MiB on each call. glibc does not
//! reuse such aligned blocks, so with them a burst of sign-ins retains hundreds of megabytes.

use anyhow::Context;
use argon2::password_hash::phc::{Output, Salt};
use argon2::{Algorithm, Argon2, Block, Params, PasswordHash, Version};

const ALGORITHM: Algorithm = Algorithm::Argon2id;
const VERSION: Version = Version::V0x13;

pub type WorkingMemory = Vec<Block>;

pub fn compute_hash(memory: &mut WorkingMemory, password: &str) -> anyhow::Result<String> {
    let salt = Salt::generate();
    let hash = PasswordHash {
        algorithm: ALGORITHM.ident(),
        version: Some(VERSION.into()),
        params: Params::DEFAULT.try_into()?,
        hash: Some(derive_output(memory, Params::DEFAULT, password, &salt)?),
        salt: Some(salt),
    };
    Ok(hash.to_string())
}

pub fn matches_hash(
    memory: &mut WorkingMemory,
    password: &str,
    stored_hash: &str,
) -> anyhow::Result<bool> {
    let stored = PasswordHash::new(stored_hash)?;
    let salt = stored.salt.context("stored_hash has no salt")?;
    let output = derive_output(memory, Params::try_from(&stored)?, password, &salt)?;
    // `Output` compares in constant time.
    Ok(stored.hash == Some(output))
}

fn derive_output(
    memory: &mut WorkingMemory,
    params: Params,
    password: &str,
    salt: &Salt,
) -> anyhow::Result<Output> {
    memory.resize(params.block_count(), Block::new());
    let mut output = [0; Params::DEFAULT_OUTPUT_LEN];
    let argon2 = Argon2::new(ALGORITHM, VERSION, params);
    argon2.hash_password_into_with_memory(password.as_bytes(), salt, &mut output, memory)?;
    Ok(Output::new(&output)?)
}

#[cfg(test)]
mod tests {
    use argon2::{PasswordHasher, PasswordVerifier};

    use super::*;

    #[test]
    fn the_crate_verifies_a_hash_computed_in_reused_memory() {
        let mut memory = WorkingMemory::new();
        compute_hash(&mut memory, "first").unwrap();

        let hash = compute_hash(&mut memory, "second").unwrap();

        let hash = PasswordHash::new(&hash).unwrap();
        assert!(Argon2::default().verify_password(b"second", &hash).is_ok());
    }

    #[test]
    fn a_hash_from_the_crate_matches_only_its_password() {
        let hash = Argon2::default().hash_password(b"correct").unwrap();
        let mut memory = WorkingMemory::new();

        assert!(!matches_hash(&mut memory, "incorrect", &hash.to_string()).unwrap());
        assert!(matches_hash(&mut memory, "correct", &hash.to_string()).unwrap());
    }
}
