import * as z from "zod";

// The web app's content security policy forbids compiling code at run time.
z.config({ jitless: true });
