use std::sync::atomic::{AtomicBool, Ordering};

use async_trait::async_trait;
use parking_lot::Mutex;
use sterna_server::providers::{Mail, Mailer};

/// Keeps mail in memory.
#[derive(Default)]
pub struct FakeMailer {
    sent_mail: Mutex<Vec<Mail>>,
    is_failing: AtomicBool,
}

impl FakeMailer {
    /// The mail sent to `recipient`, newest first.
    pub fn list_mail(&self, recipient: &str) -> Vec<Mail> {
        let sent_mail = self.sent_mail.lock();
        sent_mail.iter().rev().filter(|mail| mail.recipient.eq_ignore_ascii_case(recipient.trim())).cloned().collect()
    }

    /// The newest six-digit code that was mailed to `recipient`.
    pub fn find_code(&self, recipient: &str) -> Option<String> {
        let is_code = |word: &&str| word.len() == 6 && word.bytes().all(|byte| byte.is_ascii_digit());
        self.list_mail(recipient).iter().find_map(|mail| mail.text.split_whitespace().find(is_code).map(str::to_owned))
    }

    pub fn set_failing(&self, is_failing: bool) {
        self.is_failing.store(is_failing, Ordering::SeqCst);
    }
}

#[async_trait]
impl Mailer for FakeMailer {
    async fn send(&self, mail: &Mail) -> anyhow::Result<()> {
        anyhow::ensure!(!self.is_failing.load(Ordering::SeqCst), "the fake mailer is set to fail");
        self.sent_mail.lock().push(mail.clone());
        Ok(())
    }
}
