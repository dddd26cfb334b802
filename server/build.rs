fn main() {
    // These directories are embedded by macros, which do not notice a new file by themselves.
    println!("cargo:rerun-if-changed=migrations");
    println!("cargo:rerun-if-changed=locales");
}
