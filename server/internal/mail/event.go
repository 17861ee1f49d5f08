package mail

import (
	"fmt"
	"strings"
	"time"

	ical "github.com/arran4/golang-ical"
	gomail "github.com/go-mail/mail/v2"

	"sassafras/internal/contract"
	"sassafras/internal/events"
)

const (
	dateTimeLayout = "Monday, January 2, 2006, 3:04 PM"
	timeLayout     = "3:04 PM"
)

var eventTexts = map[events.EmailKind]struct{ subjectPrefix, opening string }{
	events.EmailConfirmation:  {"You're registered", "You're registered. We look forward to seeing you."},
	events.EmailPromotion:     {"You're off the waitlist", "Seats opened up, and you're now registered."},
	events.EmailReminder:      {"Reminder", "Your event is coming up."},
	events.EmailCancellation:  {"Cancelled", "We're sorry: this event has been cancelled."},
	events.EmailChange:        {"New time or place", "The time or place of this event has changed. Here are the new details."},
	events.EmailReinstatement: {"Back on", "This event is no longer cancelled, and your sign-up still stands."},
}

// SendEventEmail sends email, with a calendar attachment when the registration is confirmed.
func (s *Sender) SendEventEmail(email events.Email) error {
	text, ok := eventTexts[email.Kind]
	if !ok {
		return fmt.Errorf("unknown email kind %q", email.Kind)
	}
	// A delivery that is repeated after a crash has the same Message-ID, so mailboxes can drop it.
	messageID := fmt.Sprintf("%s.%d", email.Registration.ID, email.ID)
	subject := text.subjectPrefix + ": " + email.Event.Title
	message := s.createMessage(messageID, email.Address, subject, formatEventBody(email, text.opening))

	if email.Registration.State == contract.RegistrationStateConfirmed && email.Kind != events.EmailReminder {
		message.AttachReader("event.ics", strings.NewReader(s.formatCalendar(email.Event)), gomail.SetHeader(
			map[string][]string{"Content-Type": {"text/calendar; charset=utf-8; method=PUBLISH"}}))
	}
	return s.sendMessage(email.Address, message)
}

func formatEventBody(email events.Email, opening string) string {
	event := email.Event
	paragraphs := []string{
		"Hello " + email.DisplayName + ",",
		opening,
		fmt.Sprintf("%s\n%s\n%s\nParty of %d",
			event.Title, event.PreserveName, formatTimeRange(event.StartsAt, event.EndsAt), email.Registration.PartySize),
	}
	if email.Kind != events.EmailCancellation {
		if email.Registration.State == contract.RegistrationStateWaitlisted {
			paragraphs = append(paragraphs, "You're on the waitlist. We'll email you if seats open up.")
		}
		if event.Description != "" {
			paragraphs = append(paragraphs, event.Description)
		}
		paragraphs = append(paragraphs, "Can't make it? Cancel in the Sassafras app so that someone else can come.")
	}
	return strings.Join(paragraphs, "\n\n") + "\n"
}

func formatTimeRange(startsAt, endsAt time.Time) string {
	endLayout := dateTimeLayout
	if startsAt.Format(time.DateOnly) == endsAt.Format(time.DateOnly) {
		endLayout = timeLayout
	}
	return startsAt.Format(dateTimeLayout) + " to " + endsAt.Format(endLayout) + " ET"
}

// formatCalendar gives every email about event the same UID and a rising SEQUENCE, so that a
// calendar updates its entry rather than adding another.
func (s *Sender) formatCalendar(event events.Event) string {
	calendar := ical.NewCalendarFor("Sassafras")
	calendar.SetMethod(ical.MethodPublish)
	entry := calendar.AddEvent(event.ID + "@" + s.getDomain())
	entry.SetDtStampTime(time.Now())
	entry.SetSequence(event.Revision)
	entry.SetStartAt(event.StartsAt)
	entry.SetEndAt(event.EndsAt)
	entry.SetSummary(event.Title)
	entry.SetLocation(event.PreserveName)
	entry.SetDescription(event.Description)
	if event.Status == contract.EventStatusCancelled {
		entry.SetStatus(ical.ObjectStatusCancelled)
	} else {
		entry.SetStatus(ical.ObjectStatusConfirmed)
	}
	return calendar.Serialize(ical.WithNewLineWindows)
}
