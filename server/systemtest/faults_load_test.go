//go:build faults && unix

package systemtest

import (
	"context"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"math/rand/v2"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sassafras/internal/contract"
	"sassafras/internal/servicetest"
)

const (
	registrantCount = 16
	feedReaderCount = 2
	// requestInterval paces each client, which bounds the run at 160 registrations a second.
	requestInterval = 100 * time.Millisecond
	// progressCount is how many more registrations must be answered between two faults.
	progressCount = 200
)

// errNoReply means that the replica was down, so the client tries again as a phone would.
var errNoReply = errors.New("no reply")

// load is a set of clients that register and read the feed through random replicas.
type load struct {
	t        *testing.T
	baseURLs []string
	tokens   []string
	// stop lets each client finish its current registration.
	stop func()

	nextIndex, answerCount, retryCount, feedReadCount atomic.Int64

	mutex sync.Mutex
	// confirmedIDs holds, by user index, the registrations that the server has confirmed.
	confirmedIDs map[int][]uuid.UUID
}

func startLoad(t *testing.T, baseURLs, tokens []string) *load {
	ctx, cancel := context.WithCancel(t.Context())
	var clients sync.WaitGroup
	l := &load{t: t, baseURLs: baseURLs, tokens: tokens, confirmedIDs: map[int][]uuid.UUID{}}
	l.stop = func() {
		cancel()
		clients.Wait()
	}
	t.Cleanup(l.stop)
	for range registrantCount {
		clients.Go(func() { l.runRegistrant(ctx) })
	}
	for range feedReaderCount {
		clients.Go(func() { l.runFeedReader(ctx) })
	}
	return l
}

func (l *load) waitForProgress() {
	l.t.Helper()
	target := l.answerCount.Load() + progressCount
	require.Eventually(l.t, func() bool { return l.answerCount.Load() >= target }, waitTimeout, waitInterval)
}

func (l *load) selectClient(token string) servicetest.Client {
	return servicetest.Client{BaseURL: l.baseURLs[rand.IntN(len(l.baseURLs))], Token: token}
}

func (l *load) runRegistrant(ctx context.Context) {
	ticks := time.Tick(requestInterval)
	for ctx.Err() == nil {
		index := int(l.nextIndex.Add(1)) - 1
		if index >= userCount*eventCount {
			return
		}
		request := contract.RegistrationRequest{ID: uuid.New(), EventID: formatEventID(index / userCount), PartySize: 1}
		for isAnswered := false; !isAnswered && l.t.Context().Err() == nil; {
			<-ticks
			isAnswered = l.sendRegistration(index%userCount, request)
		}
	}
}

func (l *load) sendRegistration(userIndex int, request contract.RegistrationRequest) (isAnswered bool) {
	reply, err := l.selectClient(l.tokens[userIndex]).Send(http.MethodPost, "/registrations", request)
	if err != nil || reply.Status == http.StatusServiceUnavailable {
		l.retryCount.Add(1)
		return false
	}
	l.answerCount.Add(1)
	if reply.Status != http.StatusOK {
		assert.Contains(l.t, string(reply.Body), contract.ErrorCodeNotEnoughSeats)
		return true
	}
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.confirmedIDs[userIndex] = append(l.confirmedIDs[userIndex], request.ID)
	return true
}

func (l *load) runFeedReader(ctx context.Context) {
	reader := feedReader{load: l}
	for ticks := time.Tick(requestInterval / 10); ctx.Err() == nil; <-ticks {
		err := reader.readRelease()
		if err == nil {
			l.feedReadCount.Add(1)
		} else if !assert.ErrorIs(l.t, err, errNoReply) {
			return
		}
	}
}

// feedReader synchronizes as a phone does. A release is mixed when one reply holds two editions,
// when a reply is older than an earlier one, or when a part that a manifest lists is missing or differs.
type feedReader struct {
	load          *load
	newestEdition int
}

func (r *feedReader) readRelease() error {
	var index contract.FeedIndex
	if _, err := r.fetchJSON("/feed/index.json", &index); err != nil {
		return err
	}
	for _, entry := range index.Preserves {
		if len(index.Preserves) != preserveCount || entry.Name != index.Preserves[0].Name {
			return fmt.Errorf("mixed index: %v", index.Preserves)
		}
	}
	entry := index.Preserves[rand.IntN(preserveCount)]
	if err := r.checkEdition(entry.Name); err != nil {
		return err
	}
	var bundle contract.PreserveBundle
	if _, err := r.fetchJSON("/feed/preserves/"+entry.ID+".json", &bundle); err != nil {
		return err
	}
	if err := r.checkEdition(bundle.Preserve.Name); err != nil {
		return err
	}
	return r.readPack(entry.ID, bundle.Preserve.ContentVersion)
}

func (r *feedReader) readPack(preserveID string, minContentVersion int64) error {
	var manifest contract.PackManifest
	if _, err := r.fetchJSON("/feed/packs/"+preserveID+".json", &manifest); err != nil {
		return err
	}
	// Without photos or a map, the bundle is the only part.
	part := manifest.Parts[0]
	var bundle contract.PreserveBundle
	body, err := r.fetchJSON(part.URL, &bundle)
	if err != nil {
		return err
	}
	isCurrent := manifest.ContentVersion >= minContentVersion && manifest.ContentVersion == bundle.Preserve.ContentVersion
	if !isCurrent || fmt.Sprintf("%x", sha256.Sum256(body)) != part.Hash {
		return fmt.Errorf("mixed pack: manifest %v, bundle version %d", manifest, bundle.Preserve.ContentVersion)
	}
	return nil
}

func (r *feedReader) checkEdition(name string) error {
	var edition int
	if _, err := fmt.Sscanf(name, "Edition %d", &edition); err != nil {
		return err
	}
	if edition < r.newestEdition {
		return fmt.Errorf("edition %d followed edition %d", edition, r.newestEdition)
	}
	r.newestEdition = edition
	return nil
}

func (r *feedReader) fetchJSON(path string, value any) ([]byte, error) {
	reply, err := r.load.selectClient("").Send(http.MethodGet, path, nil)
	if err != nil {
		return nil, errNoReply
	}
	if reply.Status != http.StatusOK {
		return nil, fmt.Errorf("GET %s: status %d", path, reply.Status)
	}
	return reply.Body, json.Unmarshal(reply.Body, value)
}
