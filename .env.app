# Public settings that are built into the phone app. Secrets belong in .env, which is the server's.
# The https address of the Trunkline server. Left empty, the app has no sign-in, sync or ads.
SERVER_URL=
