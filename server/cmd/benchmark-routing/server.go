package main

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"net"
	"os"
	"os/exec"
	"runtime"
	"strings"
	"time"

	"github.com/paulmach/orb"

	"sassafras/internal/api"
	"sassafras/internal/datadir"
	"sassafras/internal/routing"
)

// withServer runs measure against a child process that serves mapPath on one core, so that the
// server's processor time and memory are apart from the client's.
func withServer(ctx context.Context, mapPath, pairsPath string, hasTrees bool, measure func(baseURL string) error) error {
	executable, err := os.Executable()
	if err != nil {
		return err
	}
	command := exec.CommandContext(ctx, executable, "-serve-map", mapPath, "-pairs", pairsPath, fmt.Sprint("-serve-trees=", hasTrees))
	command.Env = append(os.Environ(), "GOMAXPROCS=1")
	command.Stderr = os.Stderr
	stdin, stdinErr := command.StdinPipe()
	stdout, stdoutErr := command.StdoutPipe()
	if err := errors.Join(stdinErr, stdoutErr, command.Start()); err != nil {
		return fmt.Errorf("start server: %w", err)
	}
	output := bufio.NewReader(stdout)
	baseURL, err := output.ReadString('\n')
	if err == nil {
		err = measure(strings.TrimSpace(baseURL))
	}
	closeErr := stdin.Close()
	_, copyErr := io.Copy(os.Stdout, output)
	return errors.Join(err, closeErr, copyErr, command.Wait())
}

// serveMap is the child process: the production HTTP stack with only its router. It prints its
// address, serves until its standard input closes, and then prints its load time and memory.
func serveMap(ctx context.Context, o options, pairs []pair) error {
	slog.SetLogLoggerLevel(slog.LevelWarn)
	var parkingPoints []orb.Point
	if o.hasTrees {
		for _, p := range pairs {
			parkingPoints = append(parkingPoints, p.to)
		}
	}
	startedAt := time.Now()
	router := routing.NewService()
	if err := router.Load(ctx, o.serveMapPath, parkingPoints); err != nil {
		return err
	}
	loadDuration := time.Since(startedAt)
	server, err := api.NewServer(api.Options{Directory: datadir.Directory(o.serveMapPath), Router: router})
	if err != nil {
		return err
	}
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return err
	}
	fmt.Printf("http://%s\n", listener.Addr())

	ctx, cancel := context.WithCancelCause(ctx)
	go func() {
		_, err := io.Copy(io.Discard, os.Stdin)
		cancel(err)
	}()
	if err := server.Serve(ctx, listener); err != nil {
		return err
	}
	var memory runtime.MemStats
	runtime.ReadMemStats(&memory)
	fmt.Printf("  loaded in %.2f s; peak %d MiB\n", loadDuration.Seconds(), memory.Sys/bytesPerMebibyte)
	return nil
}
