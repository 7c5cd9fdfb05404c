use serde_json::{Value, json};
use url::Url;
use webauthn_authenticator_rs::WebauthnAuthenticator;
use webauthn_authenticator_rs::softpasskey::SoftPasskey;

use crate::support::{PASSWORD, TestApp, TestClient, TestResponse};

/// A software authenticator with one discoverable credential. `SoftPasskey` has no discoverable
/// credentials, so this wrapper stores the credential id and the user handle for it.
pub struct Authenticator {
    pub origin: Url,
    soft_passkey: SoftPasskey,
    credential_id: Value,
    user_handle: Value,
}

pub async fn request_challenge(user: &TestClient, current_password: &str) -> TestResponse {
    let body = json!({"current_password": current_password});
    user.post("/me/passkeys/challenge", body).await
}

impl Authenticator {
    pub fn new(app: &TestApp) -> Self {
        Self {
            origin: app.state.config.public_url.0.clone(),
            soft_passkey: SoftPasskey::new(true),
            credential_id: Value::Null,
            user_handle: Value::Null,
        }
    }

    pub async fn register_passkey(&mut self, user: &TestClient) -> TestResponse {
        user.post("/me/passkeys", self.build_registration(user).await)
            .await
    }

    pub async fn log_in(&mut self, app: &TestApp) -> TestResponse {
        app.anonymous
            .post("/auth/login", self.build_login(app).await)
            .await
    }

    pub async fn build_registration(&mut self, user: &TestClient) -> Value {
        let mut challenge = request_challenge(user, PASSWORD).await.json();
        let mut options = challenge["options"].take();
        options["authenticatorSelection"] =
            json!({"requireResidentKey": false, "userVerification": "required"});
        let request = serde_json::from_value(json!({"publicKey": options})).unwrap();
        let result = self
            .soft_passkey
            .do_registration(self.origin.clone(), request);
        let credential = json!(result.unwrap());

        self.credential_id = credential["rawId"].clone();
        self.user_handle = options["user"]["id"].take();
        json!({"challenge_id": challenge["challenge_id"], "credential": credential, "name": "iPhone"})
    }

    pub async fn build_login(&mut self, app: &TestApp) -> Value {
        let response = app.anonymous.post_empty("/auth/passkey-challenge").await;
        let mut challenge = response.json();
        let mut options = challenge["options"].take();
        options["allowCredentials"] = json!([{"type": "public-key", "id": self.credential_id}]);
        let request = serde_json::from_value(json!({"publicKey": options})).unwrap();
        let result = self
            .soft_passkey
            .do_authentication(self.origin.clone(), request);
        let mut credential = json!(result.unwrap());

        credential["response"]["userHandle"] = self.user_handle.clone();
        json!({"challenge_id": challenge["challenge_id"], "credential": credential})
    }
}
