package main

import (
	"fmt"
	"io"
	"slices"
	"strings"
	"time"

	"sassafras/internal/content"
	"sassafras/internal/contract"
	"sassafras/internal/events"
	"sassafras/internal/feed"
)

const (
	// publisherTimeLayout spells out the weekday and month, so that a misread date is noticed.
	publisherTimeLayout = "Mon Jan 2, 2006 3:04 PM"
	kilometersPerMile   = 1.609344
)

// printProblems returns an error when report has any.
func printProblems(output io.Writer, report *content.Report) error {
	problems := report.ListProblems()
	for _, problem := range problems {
		fmt.Fprintln(output, problem)
	}
	if len(problems) > 0 {
		fmt.Fprintln(output)
	}
	if errorCount := report.CountProblems(content.SeverityError); errorCount > 0 {
		return fmt.Errorf("the content has %s to fix", content.FormatCount(errorCount, "error"))
	}
	return nil
}

// printCatalog shows how the content was understood.
func printCatalog(output io.Writer, catalog content.Catalog, report *content.Report) {
	for _, preserve := range catalog.Preserves {
		bundle := preserve.Bundle
		fmt.Fprintf(output, "%s (%s): %.1f acres, %s, %s, %d species, %s\n", bundle.Preserve.Name, bundle.Preserve.ID, bundle.Preserve.Acres,
			content.FormatCount(len(bundle.Trails), "trail"), content.FormatCount(len(bundle.Pois), "point"), len(bundle.Species), content.FormatCount(len(preserve.Photos), "photo"))
		for _, trail := range bundle.Trails {
			fmt.Fprintf(output, "  %-2s %s: %.2f miles\n", trail.Blaze, trail.Name, trail.LengthKm/kilometersPerMile)
		}
	}
	for _, event := range catalog.Events {
		fmt.Fprintf(output, "Event %s: %s at %s,%s, %s, %s\n", event.ID, event.Title, event.PreserveID,
			formatPeriod(&event.StartsAt, &event.EndsAt), content.FormatCount(event.Capacity, "seat"), event.Status)
	}
	for _, notice := range catalog.Notices {
		fmt.Fprintf(output, "Notice: %s\n", formatNotice(notice, feed.DescribeNoticeSubject(notice, findTrails(catalog, notice.PreserveID))))
	}
	fmt.Fprintf(output, "\nReady to publish: %s, %s and %s, with %s.\n", content.FormatCount(len(catalog.Preserves), "preserve"),
		content.FormatCount(len(catalog.Events), "event"), content.FormatCount(len(catalog.Notices), "notice"),
		content.FormatCount(report.CountProblems(content.SeverityWarning), "warning"))
}

func findTrails(catalog content.Catalog, preserveID string) []contract.Trail {
	index := slices.IndexFunc(catalog.Preserves, func(preserve content.Preserve) bool { return preserve.Bundle.Preserve.ID == preserveID })
	return catalog.Preserves[index].Bundle.Trails
}

func printPublishNotes(output io.Writer, changes feed.Changes, hasMap, hasEventsFile bool) {
	if !hasMap {
		fmt.Fprintln(output, "note: no map is imported, so trails are drawn on a plain ground; publish again after `sassafras map import`")
	} else if len(changes.PreservesWithoutTiles) > 0 {
		fmt.Fprintf(output, "warning: the imported map does not cover %s, so trails there are drawn on a plain ground\n", strings.Join(changes.PreservesWithoutTiles, ", "))
	}
	if !hasEventsFile {
		fmt.Fprintln(output, "note: there is no events.csv, so any published events stay as they are")
	}
}

func printChanges(output io.Writer, heading string, changes feed.Changes) {
	for _, warning := range slices.Concat(changes.Events.Warnings, changes.Warnings) {
		fmt.Fprintln(output, "warning:", warning)
	}
	lines := formatChanges(changes)
	if len(lines) == 0 {
		fmt.Fprintln(output, heading, "No changes.")
		return
	}
	fmt.Fprintf(output, "%s Changes:\n  %s\n", heading, strings.Join(lines, "\n  "))
}

func formatChanges(changes feed.Changes) []string {
	var lines []string
	if changes.IsOrganizationChanged {
		lines = append(lines, "updated organization text")
	}
	for _, change := range changes.Preserves {
		line := fmt.Sprintf("%s preserve %s", change.Kind, change.ID)
		if len(change.Sections) > 0 {
			line += ": " + strings.Join(change.Sections, ", ")
		}
		if change.Kind != feed.ChangeRemoved {
			line += fmt.Sprintf(" (%.2f MB to download)", float64(change.DownloadBytes)/1e6)
		}
		lines = append(lines, line)
	}
	if changes.IsOverviewChanged {
		lines = append(lines, "updated region overview map")
	}
	for _, change := range changes.Notices {
		lines = append(lines, fmt.Sprintf("%s notice: %s", change.Kind, formatNotice(change.Notice, change.Subject)))
	}
	addEvents := func(kind feed.ChangeKind, ids []string) {
		for _, id := range ids {
			lines = append(lines, fmt.Sprintf("%s event %s%s", kind, id, formatAnnouncement(changes.Events, id)))
		}
	}
	addEvents(feed.ChangeAdded, changes.Events.Added)
	addEvents(feed.ChangeUpdated, changes.Events.Changed)
	addEvents(feed.ChangeRemoved, changes.Events.Removed)
	return lines
}

var announcementLabels = map[events.EmailKind]string{
	events.EmailCancellation:  "cancelled",
	events.EmailReinstatement: "no longer cancelled",
	events.EmailChange:        "new time or preserve",
}

// formatAnnouncement returns a clause with a leading colon, or "" when the event's plans are unchanged.
func formatAnnouncement(report events.PublishReport, eventID string) string {
	for _, announcement := range report.Announcements {
		if announcement.EventID == eventID {
			return fmt.Sprintf(": %s (%s to attendees)", announcementLabels[announcement.Kind], content.FormatCount(announcement.EmailCount, "email"))
		}
	}
	return ""
}

func formatNotice(notice contract.Notice, subject string) string {
	return fmt.Sprintf("%s for %s%s: %q", notice.Kind, subject, formatPeriod(notice.StartsAt, notice.EndsAt), notice.Reason)
}

// formatPeriod returns a clause with a leading space, or "" when both times are nil.
func formatPeriod(start, end *time.Time) string {
	period := ""
	if start != nil {
		period += " from " + start.Format(publisherTimeLayout)
	}
	if end != nil {
		period += " until " + end.Format(publisherTimeLayout)
	}
	return period
}
