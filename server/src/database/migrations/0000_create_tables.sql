CREATE TABLE "access_token" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"auth_session_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "account" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "account_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "auth_session" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"generation" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "coach_exchange" (
	"reply_id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_message_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"account_id" uuid NOT NULL,
	"sequence_number" bigint GENERATED ALWAYS AS IDENTITY (sequence name "coach_exchange_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"idempotency_key" text NOT NULL,
	"kind" text NOT NULL,
	"language" text NOT NULL,
	"session_id" text,
	"user_text" text NOT NULL,
	"reply_text" text NOT NULL,
	"meal_plan" jsonb,
	"is_regenerated" boolean DEFAULT false NOT NULL,
	"regeneration_lock_expires_at" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "coach_reservation" (
	"id" uuid PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"pending_idempotency_key" text,
	"resets_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "dietary_profile" (
	"account_id" uuid NOT NULL,
	"allergies" text[] NOT NULL,
	"preferences" text[] NOT NULL,
	"notes" text,
	CONSTRAINT "dietary_profile_account_id_pk" PRIMARY KEY("account_id")
);
--> statement-breakpoint
CREATE TABLE "email_code" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "nonce" (
	"nonce_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "profile" (
	"account_id" uuid NOT NULL,
	"birth_year" integer NOT NULL,
	"sex" text NOT NULL,
	"height_cm" double precision NOT NULL,
	"weight_kg" double precision NOT NULL,
	"goal_weight_kg" double precision,
	"max_hr" integer NOT NULL,
	"resting_hr" integer,
	"threshold_power_w" integer,
	"units" text NOT NULL,
	CONSTRAINT "profile_account_id_pk" PRIMARY KEY("account_id")
);
--> statement-breakpoint
CREATE TABLE "rate_limit" (
	"subject_hash" text NOT NULL,
	"name" text NOT NULL,
	"request_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "rate_limit_subject_hash_name_pk" PRIMARY KEY("subject_hash","name")
);
--> statement-breakpoint
CREATE TABLE "refresh_token" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"auth_session_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"generation" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "social_identity" (
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"account_id" uuid NOT NULL,
	CONSTRAINT "social_identity_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "video_progress" (
	"account_id" uuid NOT NULL,
	"video_id" text NOT NULL,
	"position_s" integer NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	CONSTRAINT "video_progress_account_id_video_id_pk" PRIMARY KEY("account_id","video_id")
);
--> statement-breakpoint
CREATE TABLE "video" (
	"id" text PRIMARY KEY NOT NULL,
	"title" text NOT NULL,
	"coach" text NOT NULL,
	"category" text NOT NULL,
	"duration_s" integer NOT NULL,
	"media_key" text NOT NULL,
	"thumb_key" text NOT NULL,
	"featured" boolean NOT NULL,
	"released_at" timestamp with time zone NOT NULL,
	"is_listed" boolean NOT NULL
);
--> statement-breakpoint
ALTER TABLE "access_token" ADD CONSTRAINT "access_token_auth_session_id_auth_session_id_fk" FOREIGN KEY ("auth_session_id") REFERENCES "public"."auth_session"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_session" ADD CONSTRAINT "auth_session_account_id_account_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."account"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_exchange" ADD CONSTRAINT "coach_exchange_account_id_account_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."account"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "coach_reservation" ADD CONSTRAINT "coach_reservation_account_id_account_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."account"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "dietary_profile" ADD CONSTRAINT "dietary_profile_account_id_account_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."account"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "profile" ADD CONSTRAINT "profile_account_id_account_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."account"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refresh_token" ADD CONSTRAINT "refresh_token_auth_session_id_auth_session_id_fk" FOREIGN KEY ("auth_session_id") REFERENCES "public"."auth_session"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "social_identity" ADD CONSTRAINT "social_identity_account_id_account_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."account"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "video_progress" ADD CONSTRAINT "video_progress_account_id_account_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."account"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "video_progress" ADD CONSTRAINT "video_progress_video_id_video_id_fk" FOREIGN KEY ("video_id") REFERENCES "public"."video"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "access_token_auth_session_id_index" ON "access_token" USING btree ("auth_session_id");--> statement-breakpoint
CREATE INDEX "auth_session_account_id_index" ON "auth_session" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "auth_session_expires_at_index" ON "auth_session" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "coach_exchange_account_id_sequence_number_index" ON "coach_exchange" USING btree ("account_id","sequence_number");--> statement-breakpoint
CREATE UNIQUE INDEX "coach_exchange_account_id_idempotency_key_index" ON "coach_exchange" USING btree ("account_id","idempotency_key");--> statement-breakpoint
CREATE INDEX "coach_reservation_account_id_index" ON "coach_reservation" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "refresh_token_auth_session_id_index" ON "refresh_token" USING btree ("auth_session_id");--> statement-breakpoint
CREATE INDEX "refresh_token_expires_at_index" ON "refresh_token" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "social_identity_account_id_index" ON "social_identity" USING btree ("account_id");