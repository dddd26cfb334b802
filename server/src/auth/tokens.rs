use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};

use crate::{
    config::Config,
    error::{ApiError, ApiResult},
    id::Id,
    time::Timestamp,
};

#[derive(Serialize, Deserialize)]
pub struct Claims {
    /// The session's id.
    pub sid: Id,
    /// The expiry, in Unix seconds.
    exp: i64,
    /// The id of this token within its session.
    pub jti: String,
}

/// Access and refresh tokens have separate keys, so that neither passes as the other.
pub struct TokenKeys {
    pub access: TokenKey,
    pub refresh: TokenKey,
}

impl TokenKeys {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        Ok(Self {
            access: TokenKey::new(&config.derive_key("access token"))?,
            refresh: TokenKey::new(&config.derive_key("refresh token"))?,
        })
    }
}

pub struct TokenKey {
    encoding: EncodingKey,
    decoding: DecodingKey,
    validation: Validation,
}

impl TokenKey {
    fn new(secret: &[u8]) -> anyhow::Result<Self> {
        let mut validation = Validation::new(Algorithm::HS256);
        // The library would compare with the system time; `verify` uses the application's clock.
        validation.validate_exp = false;
        Ok(Self {
            encoding: EncodingKey::from_secret(secret)?,
            decoding: DecodingKey::from_secret(secret)?,
            validation,
        })
    }

    pub fn sign(&self, session_id: Id, token_id: &str, expires_at: Timestamp) -> ApiResult<String> {
        let claims = Claims { sid: session_id, exp: expires_at.to_date_time().timestamp(), jti: token_id.to_owned() };
        jsonwebtoken::encode(&Header::default(), &claims, &self.encoding).map_err(ApiError::internal)
    }

    pub fn verify(&self, token: &str, now: Timestamp) -> ApiResult<Claims> {
        let claims = jsonwebtoken::decode::<Claims>(token, &self.decoding, &self.validation)
            .map_err(|cause| ApiError::unauthorized("unauthorized", format!("token is invalid: {cause}")))?
            .claims;
        if claims.exp <= now.to_date_time().timestamp() {
            return Err(ApiError::unauthorized("unauthorized", "token has expired"));
        }
        Ok(claims)
    }
}
